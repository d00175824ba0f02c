import type { Membership } from '@dinbahi/domain/auth';
import { toSafeFileName } from '@dinbahi/domain/text';
import { toLocalDate } from '@dinbahi/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, ErrorState, GroupedList, LoadingState, Row } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import { useDownloadedFile } from '../../hooks/useDownloadedFile';
import { formatFileSize } from '../../i18n';
import { describeReadError } from '../../services/describeError';
import { SaveAndShareButtons } from '../documents/SaveAndShareButtons';

/** `owner` is the user's membership of the business to export, which need not be the selected one. */
export function ExportRecordsMenu({ owner }: { owner: Membership }): ReactElement {
  const { t } = useTranslation();
  // The sheet stays mounted once opened, so that reopening it does not start a second download.
  const [sheetState, setSheetState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');

  return (
    <>
      <GroupedList>
        <Row
          icon="download"
          title={t('recordsExport.title')}
          detail={t('recordsExport.detail')}
          onPress={() => setSheetState('open')}
        />
      </GroupedList>
      {sheetState !== 'unmounted' && (
        <ExportSheet
          owner={owner}
          isOpen={sheetState === 'open'}
          onClose={() => setSheetState('closed')}
        />
      )}
    </>
  );
}

interface ExportSheetProps {
  owner: Membership;
  isOpen: boolean;
  onClose: () => void;
}

function ExportSheet({ owner, ...sheetProps }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [startDate] = useState(() => toLocalDate(clock.now().getTime(), owner.timeZone));
  const { file, error, retry } = useDownloadedFile({
    path: `/businesses/${owner.businessId}/export`,
    fileName: toSafeFileName(`${owner.businessName} ${startDate}.zip`),
    mimeType: 'application/zip',
  });

  function renderContent(): ReactElement {
    if (error) {
      return <ErrorState message={describeReadError(t, error)} onRetry={retry} />;
    }
    if (!file) {
      return <LoadingState message={t('recordsExport.preparing')} />;
    }

    return (
      <>
        <Banner
          tone="success"
          message={t('recordsExport.ready')}
          detail={`${file.name} · ${formatFileSize(file.sizeBytes)}`}
        />
        <Banner icon="lock" message={t('recordsExport.privacy')} />
        <SaveAndShareButtons getFile={async () => file} />
      </>
    );
  }

  return (
    <BottomSheet {...sheetProps} title={t('recordsExport.title')} subtitle={owner.businessName}>
      {renderContent()}
    </BottomSheet>
  );
}
