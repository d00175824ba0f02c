import { expect, it } from 'vitest';

import { loadFont } from './loadFont';
import { splitScriptRuns } from './splitScriptRuns';

const MISSING_GLYPH_ID = 0;

it('splits a word where its script changes', () => {
  expect(splitScriptRuns('Ravi(किशोर)')).toEqual([
    { script: 'Latin', text: 'Ravi(' },
    { script: 'Devanagari', text: 'किशोर' },
    { script: 'Latin', text: ')' },
  ]);
});

it('keeps a zero-width joiner in the run that it shapes', () => {
  expect(splitScriptRuns('നായര്\u200D')).toEqual([{ script: 'Malayalam', text: 'നായര്\u200D' }]);
});

it.each([
  'José D’Souza −₹1,23,456',
  'श्रीमती लक्ष्मीप्रिया त्रिवेदी।',
  'লক্ষ্মীপ্রিয়া বন্দ্যোপাধ্যায়',
  'લક્ષ્મીબેન કૃષ્ણકાંત ત્રિવેદી',
  'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ ਢਿੱਲੋਂ',
  'ଲକ୍ଷ୍ମୀପ୍ରିୟା ମହାପାତ୍ର',
  'ஸ்ரீனிவாசன் கிருஷ்ணமூர்த்தி',
  'శ్రీనివాస లక్ష్మీనారాయణ రెడ్డి',
  'ಶ್ರೀನಿವಾಸ ಕೃಷ್ಣಮೂರ್ತಿ ಗೌಡ',
  'ശ്രീലക്ഷ്മി ഉണ്ണികൃഷ്ണൻ',
  'مُحمّد عبداللہ ٹھاکرے',
])('gives each run of "%s" a font that has its glyphs', (text) => {
  const glyphs = splitScriptRuns(text).flatMap(
    (run) => loadFont(run.script, true).layout(run.text).glyphs,
  );

  expect(glyphs.map((glyph) => glyph.id)).not.toContain(MISSING_GLYPH_ID);
});
