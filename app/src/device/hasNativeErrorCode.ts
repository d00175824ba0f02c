/** Expo modules derive an error's `code` from the name of the native exception class. */
export function hasNativeErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
