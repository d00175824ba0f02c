import { createI18n, translateErrorCode } from '.';
import { translations } from './translations';

/** Returns one line for each string: its key and its sorted placeholders. */
function listSignatures(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listSignatures(value, `${prefix}${key}.`);

    const placeholders = [...new Set(value.match(/{{.+?}}/g))].sort();
    return `${prefix}${key} ${placeholders.join(' ')}`;
  });
}

describe('translations', () => {
  it('have the same keys and placeholders in Hindi as in English', () => {
    expect(listSignatures(translations.hi).sort()).toEqual(listSignatures(translations.en).sort());
  });

  it('spell Hindi words one way, with no nukta on क, ख or ग', () => {
    expect(JSON.stringify(translations.hi).match(/\S*[कखग]\u093C\S*/g)).toBeNull();
  });
});

describe('createI18n', () => {
  it('keeps the language of one instance when another changes', async () => {
    const [first, second] = [createI18n('en'), createI18n('en')];

    await second.changeLanguage('hi');

    expect([first.t('common.save'), second.t('common.save')]).toEqual(['Save', 'सेव करें']);
  });
});

describe('translateErrorCode', () => {
  const { t } = createI18n('en');

  it('translates a known code', () => {
    expect(translateErrorCode(t, 'forbidden')).toBe(
      'You are not allowed to do this. Ask the owner.',
    );
  });

  it('falls back to a general message for an unknown code', () => {
    expect(translateErrorCode(t, 'code_from_newer_server')).toBe(
      'Something went wrong. Try again.',
    );
  });
});
