import type { StaffImportResult } from '@dinbahi/domain/staffImport';
import { formatPhone } from '@dinbahi/domain/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, ListScreen, Row } from '../../components';
import { useAppNavigation } from '../../navigation';

export function ResultStep({ result }: { result: StaffImportResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [openedStaffIds, setOpenedStaffIds] = useState<string[]>([]);
  const addedCount = result.addedStaff.length;

  function openInvite(staffId: string): void {
    setOpenedStaffIds([...openedStaffIds, staffId]);
    navigation.navigate('StaffInvite', { staffId });
  }

  return (
    <ListScreen
      title={t('staffImport.title')}
      listHeader={
        addedCount > 0 && (
          <Banner
            tone="success"
            message={t('staffImport.result.added', { count: addedCount })}
            detail={t('staffImport.result.inviteHint')}
          />
        )
      }
      items={result.addedStaff}
      getKey={(staff) => staff.id}
      renderItem={({ id, name, phone }) => (
        <Row
          avatarName={name}
          title={name}
          detail={phone ? formatPhone(phone) : t('staffImport.noPhone')}
          chip={
            openedStaffIds.includes(id)
              ? { label: t('staffImport.result.opened'), tone: 'neutral' }
              : { label: t('staffImport.result.invite'), tone: 'primary' }
          }
          onPress={() => openInvite(id)}
        />
      )}
      emptyState={<EmptyState icon="userCheck" tone="success" title={t('staffImport.nobodyNew')} />}
      footer={
        <Button
          label={t('common.done')}
          icon="check"
          variant="dark"
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
}
