import { nativeLocale } from './nativeLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'hi' }, { languageCode: null }, { languageCode: 'en' }],
}));

it('omits a locale that has no language code', () => {
  expect(nativeLocale.getLanguageCodes()).toEqual(['hi', 'en']);
});
