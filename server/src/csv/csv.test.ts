import { buffer } from 'node:stream/consumers';

import { describe, expect, it } from 'vitest';

import { createCsvStream, toRupeeCell } from '.';

const BOM = '\uFEFF';

async function writeCsv(rows) {
  return (await buffer(createCsvStream(rows))).toString();
}

describe('createCsvStream', () => {
  it('writes UTF-8 with a byte order mark and CRLF line ends', async () => {
    expect(
      await writeCsv([
        ['नाम', 'Days'],
        ['रवि कुमार', 26],
      ]),
    ).toBe(`${BOM}नाम,Days\r\nरवि कुमार,26\r\n`);
  });

  it.each(['=1+1', '+919876543210', '-2+3', '@SUM(A1)'])('marks %s as text', async (text) => {
    expect(await writeCsv([[text]])).toBe(`${BOM}'${text}\r\n`);
  });

  it('keeps a negative amount a number', async () => {
    expect(await writeCsv([[toRupeeCell(-1_234_56)]])).toBe(`${BOM}-1234.56\r\n`);
  });

  it.each(['a,=1', 'a;=1', 'a\t=1', 'a\n=1', 'a\r=1'])('keeps %j in one cell', async (text) => {
    expect(await writeCsv([[text]])).toBe(`${BOM}"${text}"\r\n`);
  });

  it('writes null as an empty cell', async () => {
    expect(await writeCsv([['a', null, 0]])).toBe(`${BOM}a,,0\r\n`);
  });

  it('fails the stream when the row source throws', async () => {
    async function* generateRows() {
      yield ['Name'];
      throw new Error('connection lost');
    }

    await expect(writeCsv(generateRows())).rejects.toThrow('connection lost');
  });
});
