import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import type { Demo } from './Demo';

/** Returns a JPEG of a drawn card on a table. It imitates no real identity document. */
function drawCard(title: string, holderName: string): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
      <rect width="400" height="300" fill="#A98467"/>
      <g transform="rotate(-2 200 150)" font-family="sans-serif">
        <rect x="30" y="45" width="340" height="210" rx="14" fill="#FFFDF8"/>
        <text x="52" y="84" font-size="20" font-weight="bold" fill="#3D5869">${title}</text>
        <rect x="52" y="104" width="88" height="108" rx="6" fill="#DCE6EC"/>
        <circle cx="96" cy="145" r="21" fill="#8FA6B4"/>
        <path d="M60 212q2-40 36-40t36 40z" fill="#8FA6B4"/>
        <text x="158" y="126" font-size="18" font-weight="bold">${holderName}</text>
        <path d="M158 148h170m-170 22h130m-130 22h150" stroke="#D6CFC9" stroke-width="8"/>
        <text x="52" y="238" font-size="13" fill="#B94A00">SAMPLE</text>
      </g>
    </svg>`;

  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function writeJoiningLetter({ business, startDate }: Demo, staffName: string): Promise<Buffer> {
  const letter = new PDFDocument({ size: 'A4' });
  letter.fontSize(20).text(business.name).moveDown();
  letter
    .fontSize(12)
    .text(`Dear ${staffName},\n\nWe are glad to have you with us from ${startDate}.`);
  letter.end();

  return buffer(letter);
}

export async function seedDocuments(demo: Demo): Promise<void> {
  const { ravi, meena } = demo.staff;
  const documents = [
    { staff: ravi, name: 'Aadhaar', content: await drawCard('Identity card', ravi.name) },
    { staff: ravi, name: 'Bank passbook', content: await drawCard('Savings account', ravi.name) },
    { staff: ravi, name: 'Joining letter', content: await writeJoiningLetter(demo, ravi.name) },
    { staff: meena, name: 'PAN', content: await drawCard('Tax card', meena.name) },
  ];

  for (const { staff, name, content } of documents) {
    const body = new FormData();
    body.append('id', randomUUID());
    body.append('name', name);
    body.append('file', new Blob([new Uint8Array(content)]));

    await demo.ownerClient.post(`/staff/${staff.staffId}/documents`, body);
  }
}
