/** What a browser automation script may set as `window.previewSettings` before the page loads. */
export interface PreviewSettings {
  apiUrl: string;
  /** Epoch milliseconds at which the phone's clock starts. */
  startTimeMs: number;
  /** Starts the app signed in. */
  token?: string;
}
