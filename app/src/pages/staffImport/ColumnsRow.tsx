import type { ImportColumn } from '@dinbahi/domain/staffImport';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Row, ValueLine } from '../../components';
import { formatColumn } from './describeImportRow';

/** Names the ignored columns, and opens a sheet with what each column was read as. */
export function ColumnsRow({ columns }: { columns: ImportColumn[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const ignoredColumns = columns.filter(({ field }) => field === null);
  const ignoredNames = ignoredColumns.map(({ header, letter }) => header || letter).join(', ');
  const readCount = columns.length - ignoredColumns.length;
  const title = t('staffImport.columns.title', { readCount, columnCount: columns.length });

  return (
    <>
      <Row
        icon="checklist"
        tone={ignoredNames ? 'warning' : 'success'}
        title={title}
        detail={ignoredNames && t('staffImport.columns.ignoredNames', { names: ignoredNames })}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {columns.map((column) => (
          <ValueLine
            key={column.letter}
            label={formatColumn(t, column)}
            value={t(`staffImport.fields.${column.field ?? 'ignored'}`)}
            tone={column.field ? undefined : 'warning'}
          />
        ))}
      </BottomSheet>
    </>
  );
}
