import { getSpeechLanguage } from './getSpeechLanguage';

it.each([
  ['Shop कल बंद रहेगी', 'en', 'hi'],
  ['நாளை விடுமுறை', 'hi', 'ta'],
  // The danda is in the Devanagari block, and Bengali uses it too.
  ['কাল ছুটি।', 'en', 'bn'],
  ['Kal chhutti hai', 'hi', 'hi'],
  ['Closed tomorrow', 'en', 'en'],
])('reads %j in an app set to %s with the %s voice', (text, appLanguage, expectedLanguage) => {
  expect(getSpeechLanguage(text, appLanguage)).toBe(expectedLanguage);
});
