export function toOptionalIsoString(instantMs: number | null): string | null {
  return instantMs === null ? null : new Date(instantMs).toISOString();
}
