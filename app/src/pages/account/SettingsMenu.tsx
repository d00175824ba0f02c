import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, PickerRow, SwitchRow, type Option } from '../../components';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { LANGUAGE_OPTIONS } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectIsSpeechEnabled,
  selectThemePreference,
  speechToggled,
  themeSelected,
} from '../../redux/preferencesSlice';
import type { ThemePreference } from '../../theme';

export function SettingsMenu(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { role } = useMembership();
  const { language, setLanguage } = useLanguage();
  const theme = useAppSelector(selectThemePreference);
  const isSpeechEnabled = useAppSelector(selectIsSpeechEnabled);

  const themeOptions: Option<ThemePreference>[] = [
    { value: 'system', label: t('account.themes.system'), icon: 'phone' },
    { value: 'light', label: t('account.themes.light'), icon: 'sun' },
    { value: 'dark', label: t('account.themes.dark'), icon: 'moon' },
  ];

  return (
    <GroupedList title={t('account.settings')}>
      <PickerRow
        icon="language"
        title={t('account.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <PickerRow
        icon="moon"
        title={t('account.theme')}
        options={themeOptions}
        value={theme}
        onChange={(value) => dispatch(themeSelected(value))}
      />
      {role !== 'owner' && (
        <SwitchRow
          icon="speech"
          label={t('account.speakScanResult')}
          value={isSpeechEnabled}
          onChange={(value) => dispatch(speechToggled(value))}
        />
      )}
    </GroupedList>
  );
}
