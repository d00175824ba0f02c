import { extractText } from 'unpdf';

/** Returns the text of each page. */
export async function readPdfPages(content: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(content));

  return text;
}
