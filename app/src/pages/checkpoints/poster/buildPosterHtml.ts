import { encodeCheckpointCode } from '@dinbahi/domain/attendance';
import type { Checkpoint } from '@dinbahi/domain/outlets';
import { escapeHtml } from '@dinbahi/domain/text';
import QRCode from 'qrcode';

import { type PosterStep, posterSteps } from './posterSteps';
import { posterStyles } from './posterStyles';

export interface Poster {
  businessName: string;
  outletName: string;
  checkpoint: Checkpoint;
}

/** Returns an HTML document with one A4 page for each poster. */
export async function buildPosterHtml(posters: readonly Poster[]): Promise<string> {
  const pages = await Promise.all(posters.map(renderPage));

  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>Dinbahi poster</title>
        <style>${posterStyles}</style>
      </head>
      <body>${pages.join('')}</body>
    </html>`;
}

async function renderPage({ businessName, outletName, checkpoint }: Poster): Promise<string> {
  const payload = encodeCheckpointCode({ checkpointId: checkpoint.id, secret: checkpoint.secret });
  // Level Q still decodes with about a quarter of the code stained or torn.
  const qrSvg = await QRCode.toString(payload, { type: 'svg', errorCorrectionLevel: 'Q' });

  return `<section class="poster">
    <p class="name business">${escapeHtml(businessName)}</p>
    <h1><span>Scan for attendance</span><span lang="hi">हाज़िरी के लिए स्कैन करें</span></h1>
    <div class="code">
      ${qrSvg}
      <p class="name checkpoint">${escapeHtml(checkpoint.name)}</p>
      <p class="name outlet">${escapeHtml(outletName)}</p>
    </div>
    <ol class="steps">${posterSteps.map(renderStep).join('')}</ol>
    <footer>
      <p>Scan when you arrive and when you leave. This code works only here.</p>
      <p lang="hi">आते और जाते, दोनों समय स्कैन करें। यह कोड सिर्फ़ इसी जगह चलेगा।</p>
    </footer>
  </section>`;
}

function renderStep({ pictogram, english, hindi }: PosterStep, index: number): string {
  return `<li>
    <svg viewBox="0 0 80 60" aria-hidden="true"><text x="1" y="14">${index + 1}</text>${pictogram}</svg>
    <p>${english}</p>
    <p lang="hi">${hindi}</p>
  </li>`;
}
