import { unzipSync } from 'fflate';
import Papa from 'papaparse';

export function readArchive(content: Buffer) {
  const files = unzipSync(content);
  const readText = (path: string) => new TextDecoder().decode(files[path]);
  const csvPaths = Object.keys(files).filter((path) => path.endsWith('.csv'));

  return {
    files,
    readRows: (path: string) =>
      Papa.parse(readText(path), { header: true, delimiter: ',', skipEmptyLines: true }).data,
    readAllText: () => csvPaths.map(readText).join('\n'),
  };
}

export async function downloadArchive({ client, businessId }) {
  const response = await client
    .get(`/businesses/${businessId}/export`)
    .responseType('blob')
    .expect(200);

  return readArchive(response.body);
}
