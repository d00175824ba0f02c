import type { Outlet } from '@dinbahi/domain/outlets';
import type { ImportColumn, ImportRow } from '@dinbahi/domain/staffImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { describeIssue, describeValidRow } from './describeImportRow';

interface PreviewRowProps {
  row: ImportRow;
  columns: ImportColumn[];
  outlets: Outlet[];
}

export function PreviewRow({ row, columns, outlets }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const rowLabel = t('staffImport.row', { rowNumber: row.rowNumber });

  if (row.status === 'skipped') {
    const reason = t(`staffImport.skipReasons.${row.reason}`);
    return <Row icon="minus" tone="neutral" title={`${rowLabel} · ${reason}`} detail={row.text} />;
  }
  if (row.status === 'invalid') {
    return (
      <Row
        icon="danger"
        tone="error"
        title={row.name ? `${rowLabel} · ${row.name}` : rowLabel}
        detail={row.issues.map((issue) => describeIssue(t, issue, columns)).join('\n')}
      />
    );
  }

  const newTone = row.hasNamesake ? 'warning' : 'success';
  return (
    <Row
      icon={row.status === 'new' ? 'userAdd' : 'userCheck'}
      tone={row.status === 'new' ? newTone : 'info'}
      title={`${rowLabel} · ${row.staff.name}`}
      detail={describeValidRow(t, row, outlets)}
    />
  );
}
