type OptionalText = string | false | null | undefined;

/** Formats as `Casual · 2 days`, omitting the empty parts. */
export function joinParts(parts: readonly OptionalText[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Puts each text on a line of its own, omitting the empty ones. */
export function joinLines(lines: readonly OptionalText[]): string {
  return joinParts(lines, '\n');
}
