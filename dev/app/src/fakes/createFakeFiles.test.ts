import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import axios from 'axios';

import { createFakeDevice } from './createFakeDevice';
import { readFileBytes, readFileText } from './memoryFile';
import { samplePhoto } from './samplePhoto';

let url;
let lastRequestBody;

const server = createServer(async (request, response) => {
  lastRequestBody = await buffer(request);
  response.statusCode = request.headers.authorization === 'Bearer expired' ? 401 : 200;
  response.setHeader('Connection', 'close').end('नाम,वेतन');
});

function downloadCsv(device, token) {
  return device.files.download({ url, token, fileName: 'staff.csv', mimeType: 'text/csv' });
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${server.address().port}`;
});

afterAll(() => once(server.close(), 'close'));

it('downloads a file over HTTP', async () => {
  const file = await downloadCsv(createFakeDevice(), 'valid');

  expect(readFileText(file)).toBe('नाम,वेतन');
});

it('rejects a refused download with its status', async () => {
  await expect(downloadCsv(createFakeDevice(), 'expired')).rejects.toMatchObject({ status: 401 });
});

it('uploads the bytes of a file through axios', async () => {
  const formData = new FormData();
  createFakeDevice().files.appendToFormData(formData, 'photo', samplePhoto);

  await axios.post(url, formData);

  expect(lastRequestBody.includes(Buffer.from(readFileBytes(samplePhoto)))).toBe(true);
});
