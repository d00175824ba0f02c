import type { Outlet } from '@dinbahi/domain/outlets';
import { PAY_TYPES } from '@dinbahi/domain/staff';
import type { DefaultedField } from '@dinbahi/domain/staffImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, PickerRow, Row } from '../../components';
import { buildOutletOptions } from '../outlets/buildOutletOptions';
import { ColumnsRow } from './ColumnsRow';
import type { ImportDraft, ImportSettings } from './useStaffImport';

interface ImportSettingsListProps {
  draft: ImportDraft;
  outlets: Outlet[];
  onChange: (change: Partial<ImportSettings>) => void;
}

/** Shows which part of the file was read, and each default that a new person gets. */
export function ImportSettingsList({
  draft: { preview, settings },
  outlets,
  onChange,
}: ImportSettingsListProps): ReactElement {
  const { t } = useTranslation();
  const payTypeCount = countDefaults('payType');
  const outletCount = countDefaults('outletId');
  const joinDateCount = countDefaults('joinDate');

  function countDefaults(field: DefaultedField): number {
    return preview.rows.filter((row) => row.status === 'new' && row.defaultedFields.includes(field))
      .length;
  }

  return (
    <GroupedList>
      {preview.sheetNames.length > 1 && (
        <PickerRow
          icon="document"
          title={t('staffImport.settings.sheet', { sheetCount: preview.sheetNames.length })}
          options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
          value={preview.sheetName}
          onChange={(sheetName) => onChange({ sheetName })}
        />
      )}
      <ColumnsRow columns={preview.columns} />
      {payTypeCount > 0 && (
        <PickerRow
          icon="wallet"
          title={t('staffImport.settings.payType', { count: payTypeCount })}
          options={PAY_TYPES.map((value) => ({ value, label: t(`staff.pay.types.${value}`) }))}
          value={settings.payType}
          onChange={(payType) => onChange({ payType })}
        />
      )}
      {outletCount > 0 && outlets.length > 1 && (
        <PickerRow
          icon="outlet"
          title={t('staffImport.settings.outlet', { count: outletCount })}
          options={buildOutletOptions(outlets)}
          value={settings.outletId}
          onChange={(outletId) => onChange({ outletId })}
        />
      )}
      {joinDateCount > 0 && (
        <Row
          icon="calendar"
          title={t('staffImport.settings.joinDate', { count: joinDateCount })}
          detail={t('staffImport.settings.joinDateHint')}
        />
      )}
    </GroupedList>
  );
}
