import type { WeeklyReportInput, WeeklyReportSetting } from '@dinbahi/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, PickerRow, SwitchRow } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { LANGUAGE_OPTIONS } from '../../i18n';
import { useSetWeeklyReportMutation } from '../../services/reportsApi';

export function WeeklyReportMenu({ setting }: { setting: WeeklyReportSetting }): ReactElement {
  const { t } = useTranslation();
  const { businessId } = useMembership();
  const { language: appLanguage } = useLanguage();
  const runAction = useApiAction();
  const [setWeeklyReport] = useSetWeeklyReportMutation();
  const { email } = setting;

  function saveSetting(input: WeeklyReportInput): Promise<boolean> {
    return runAction(() => setWeeklyReport({ businessId, ...input }).unwrap());
  }

  return (
    <GroupedList title={t('reports.weekly.title')}>
      <SwitchRow
        icon="email"
        label={t('reports.weekly.label')}
        hint={
          email ? t('reports.weekly.hint', { email }) : t('reports.errors.report_email_missing')
        }
        value={setting.isEnabled}
        isDisabled={!email && !setting.isEnabled}
        onChange={(isEnabled) => saveSetting({ isEnabled, language: appLanguage })}
      />
      {setting.language && (
        <PickerRow
          icon="language"
          title={t('reports.weekly.language')}
          options={LANGUAGE_OPTIONS}
          value={setting.language}
          onChange={(language) => void saveSetting({ isEnabled: true, language })}
        />
      )}
    </GroupedList>
  );
}
