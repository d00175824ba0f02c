/** The server answered a download with a status outside 2xx. */
export class DownloadError extends Error {
  readonly status: number;
  readonly responseText: string;

  constructor(status: number, responseText: string) {
    super(`Download failed with status=${status}`);
    this.name = 'DownloadError';
    this.status = status;
    this.responseText = responseText;
  }
}
