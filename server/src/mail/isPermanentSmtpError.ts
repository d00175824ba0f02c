/** An SMTP reply of 5xx means that repeating the same message cannot succeed (RFC 5321). */
export function isPermanentSmtpError(error: unknown): boolean {
  return error instanceof Error && 'responseCode' in error && Number(error.responseCode) >= 500;
}
