import type { Report, ReportFileFormat } from '@dinbahi/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Columns } from '../../components';
import { useFileActions } from '../../hooks/useFileActions';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../redux/hooks';
import { downloadReport, type ReportRequest } from '../../services/reportsApi';

interface ShareButtonsProps {
  request: ReportRequest;
  report: Report;
}

export function ShareButtons(props: ShareButtonsProps): ReactElement {
  return (
    <Columns>
      <ShareButton {...props} format="csv" />
      <ShareButton {...props} format="pdf" />
    </Columns>
  );
}

function ShareButton({
  request,
  report,
  format,
}: ShareButtonsProps & { format: ReportFileFormat }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language } = useLanguage();
  const { shareFile } = useFileActions(() =>
    dispatch(downloadReport(request, report, { format, language })),
  );

  return (
    <Button
      label={t(`reports.share.${format}`)}
      icon="share"
      variant={format === 'pdf' ? 'primary' : 'dark'}
      isCompact
      onPress={shareFile}
    />
  );
}
