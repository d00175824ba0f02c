import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '../i18n';
import { useAppDispatch } from '../redux/hooks';
import { languageSelected } from '../redux/preferencesSlice';

interface LanguageSetting {
  language: Language;
  setLanguage: (language: Language) => void;
}

export function useLanguage(): LanguageSetting {
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();

  return {
    language: LANGUAGES.find((language) => language === i18n.language) ?? 'en',
    setLanguage: (language) => dispatch(languageSelected(language)),
  };
}
