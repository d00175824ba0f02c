import type { AuditEntry } from '@dinbahi/domain/audit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { formatTime } from '../../i18n';
import { AUDIT_APPEARANCE } from './auditAppearance';
import { listEventDetails } from './listEventDetails';

export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const { event, actorName, subjectName, createdAt } = entry;
  const byline = t('audit.byline', { name: actorName, time: formatTime(createdAt, timeZone) });

  // A newer server may record an action that this version of the app does not know.
  if (!(event.action in AUDIT_APPEARANCE)) {
    return <Row icon="log" tone="neutral" title={t('audit.unknownAction')} detail={byline} />;
  }

  return (
    <Row
      {...AUDIT_APPEARANCE[event.action]}
      title={t(`audit.actions.${event.action}`, { name: subjectName ?? '' })}
      detail={[...listEventDetails(t, event), byline].join('\n')}
    />
  );
}
