import type { StaffDocument } from '@dinbahi/domain/documents';
import { toLocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, EmptyState, GroupedList, Row } from '../../components';
import { QueryContent } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { formatDateWithYear, formatFileSize } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useListDocumentsQuery } from '../../services/documentsApi';
import { describeFileType } from './describeFileType';

interface DocumentListProps {
  staffId: string;
  staffName: string;
}

/** One person's documents. A supervisor can change them; the person only reads them. */
export function DocumentList({ staffId, staffName }: DocumentListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListDocumentsQuery(staffId);
  const canEdit = useMembership().staffId !== staffId;

  const addAction: ButtonProps = {
    label: t('documents.add'),
    icon: 'add',
    onPress: () => navigation.navigate('AddDocument', { staffId, staffName }),
  };

  return (
    <QueryContent query={query}>
      {({ documents }) =>
        documents.length === 0 ? (
          <EmptyState
            icon="document"
            title={t('documents.empty.title')}
            message={t(canEdit ? 'documents.empty.message' : 'documents.empty.ownMessage')}
            action={canEdit ? addAction : undefined}
          />
        ) : (
          <>
            {canEdit && <Button {...addAction} />}
            <GroupedList title={t('documents.count', { count: documents.length })}>
              {documents.map((document) => (
                <DocumentRow key={document.id} document={document} staffName={staffName} />
              ))}
            </GroupedList>
          </>
        )
      }
    </QueryContent>
  );
}

interface DocumentRowProps {
  document: StaffDocument;
  staffName: string;
}

function DocumentRow({ document, staffName }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useMembership();
  const { icon, label } = describeFileType(t, document.mimeType);
  const date = formatDateWithYear(t, toLocalDate(Date.parse(document.createdAt), timeZone));

  return (
    <Row
      icon={icon}
      title={document.name}
      detail={`${label} · ${formatFileSize(document.sizeBytes)} · ${date}`}
      onPress={() => navigation.navigate('Document', { document, staffName })}
    />
  );
}
