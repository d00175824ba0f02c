import type { Outlet } from '@dinbahi/domain/outlets';
import type { ImportColumn, ImportRow } from '@dinbahi/domain/staffImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { describeValidRow, formatRowTitle } from './describeImportRow';
import { InvalidRow } from './InvalidRow';

interface PreviewRowProps {
  row: ImportRow;
  columns: ImportColumn[];
  outlets: Outlet[];
}

export function PreviewRow({ row, columns, outlets }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();

  if (row.status === 'skipped') {
    const title = formatRowTitle(t, row.rowNumber, t(`staffImport.skipReasons.${row.reason}`));
    return <Row icon="minus" tone="neutral" title={title} detail={row.text} />;
  }
  if (row.status === 'invalid') {
    return <InvalidRow row={row} columns={columns} />;
  }

  const newTone = row.hasNamesake ? 'warning' : 'success';
  return (
    <Row
      icon={row.status === 'new' ? 'userAdd' : 'userCheck'}
      tone={row.status === 'new' ? newTone : 'info'}
      title={formatRowTitle(t, row.rowNumber, row.staff.name)}
      detail={describeValidRow(t, row, outlets)}
    />
  );
}
