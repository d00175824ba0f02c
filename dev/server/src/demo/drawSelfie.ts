import sharp from 'sharp';

/** Returns a JPEG of a drawn person in a street, with the two lines that the app stamps on it. */
export function drawSelfie(timeText: string, positionText: string): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="800" height="1000" viewBox="0 0 400 500">
      <rect width="400" height="500" fill="#CFE6F2"/>
      <circle cx="335" cy="62" r="28" fill="#FFE9A8"/>
      <path d="M0 120h110v380H0z" fill="#E9B98C"/>
      <path d="M290 160h110v340H290z" fill="#D9A0A0"/>
      <path d="M110 230h180v270H110z" fill="#EADFC8"/>
      <path d="M18 145h28v40H18zm46 0h28v40H64zm248 42h28v40h-28zm44 0h28v40h-28z" fill="#7C97A8"/>
      <path d="M0 240h110l14 36H0zm290 30h110v34H276z" fill="#B94A00"/>
      <path d="M40 500q0-150 160-158 160 8 160 158z" fill="#2F6F73"/>
      <path d="M168 290h64v58l-32 36-32-36z" fill="#A26B45"/>
      <ellipse cx="200" cy="218" rx="76" ry="96" fill="#B97F55"/>
      <path d="M122 212q-14-112 80-112 90 0 76 112-10-42-30-52-56 16-98 0-20 14-28 52z" fill="#26201C"/>
      <g fill="#26201C">
        <circle cx="171" cy="216" r="7"/>
        <circle cx="229" cy="216" r="7"/>
        <path d="M168 264q16-18 32-10 16-8 32 10-32 4-64 0z"/>
      </g>
      <path d="M180 277q20 16 40 0" fill="none" stroke="#6B3A26" stroke-width="5" stroke-linecap="round"/>
      <rect y="436" width="400" height="64" opacity="0.65"/>
      <g fill="white" font-family="sans-serif">
        <text x="18" y="464" font-size="17" font-weight="bold">${timeText}</text>
        <text x="18" y="485" font-size="14">${positionText}</text>
      </g>
    </svg>`;

  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
