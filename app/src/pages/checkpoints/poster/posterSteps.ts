export interface PosterStep {
  /** SVG elements for a view box of 80 by 60. */
  pictogram: string;
  english: string;
  hindi: string;
}

const PHONE_OUTLINE = '<rect x="24" y="2" width="32" height="56" rx="6"/><path d="M36 52h8"/>';

/** A poster always carries both languages, whatever language the app is set to. */
export const posterSteps: readonly PosterStep[] = [
  {
    pictogram: `${PHONE_OUTLINE}
      <rect x="29" y="16" width="22" height="22" rx="6" fill="#B94A00" stroke="none"/>
      <path d="M34 24v-3h3M43 21h3v3M46 30v3h-3M37 33h-3v-3M34 27h12" stroke="#FFFFFF" stroke-width="1.5"/>`,
    english: 'Open Dinbahi',
    hindi: 'दिनबही ऐप खोलें',
  },
  {
    pictogram: `<rect x="14" y="14" width="22" height="40" rx="5"/><path d="M22 49h6"/>
      <path d="M40 27l8-8M40 37l8 6" stroke="#B94A00" stroke-dasharray="1 4"/>
      <rect x="52" y="17" width="26" height="28" rx="3"/>
      <path d="M56 22h7v7h-7zM67 22h7v7h-7zM56 33h7v7h-7zM67 33h3v3h-3zM71 37h3v3h-3z" fill="#1C1917" stroke="none"/>`,
    english: 'Point at this code',
    hindi: 'कैमरा कोड पर रखें',
  },
  {
    pictogram: `${PHONE_OUTLINE}
      <circle cx="40" cy="27" r="11" fill="#047857" stroke="none"/>
      <path d="M35 27l4 4 7-8" stroke="#FFFFFF" stroke-width="2.5"/>`,
    english: 'Wait for the tick',
    hindi: 'सही का निशान देखें',
  },
];
