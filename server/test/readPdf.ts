import { extractText } from 'unpdf';

// unpdf's build of PDF.js reads the global `Iterator`, which Node 20 does not expose.
globalThis.Iterator ??= { prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())) };

/** Returns the text of each page. */
export async function readPdfPages(content: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(content));

  return text;
}
