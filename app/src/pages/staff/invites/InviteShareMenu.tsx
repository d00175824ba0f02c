import { buildInviteLink, type Staff } from '@dinbahi/domain/staff';
import { formatPhone } from '@dinbahi/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../../components';
import { useContactLinks } from '../../../hooks/useContactLinks';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation';
import { JoinByQrRow } from './JoinByQrRow';
import { useSendSignInCode } from './useSendSignInCode';

interface InviteShareMenuProps {
  staff: Staff;
  inviteCode: string;
}

export function InviteShareMenu({ staff, inviteCode }: InviteShareMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, businessName: business } = useMembership();
  const { openSms, openEmail } = useContactLinks();
  const sendSignInCode = useSendSignInCode();

  const { id: staffId, name, phone, email } = staff;
  const canShareSignInCode = role === 'owner' && phone !== null;
  const subject = t('staff.invite.emailSubject', { business });
  const body = t('staff.invite.message', {
    name,
    business,
    code: inviteCode,
    link: buildInviteLink(inviteCode),
  });

  function sendSms(): Promise<unknown> {
    return canShareSignInCode
      ? sendSignInCode(staffId, body)
      : openSms({ phone: phone ?? '', body });
  }

  return (
    <GroupedList>
      {phone === null && (
        <Row
          icon="phone"
          tone="info"
          title={t('staff.invite.addPhone')}
          detail={t('staff.invite.addPhoneDetail')}
          onPress={() => navigation.navigate('EditStaff', { staffId })}
        />
      )}
      <Row
        icon="sms"
        title={t('staff.invite.sendSms')}
        detail={phone ? formatPhone(phone) : undefined}
        onPress={sendSms}
      />
      <Row
        icon="email"
        title={t('staff.invite.sendEmail')}
        detail={email ?? undefined}
        onPress={() => openEmail({ email: email ?? '', subject, body })}
      />
      {canShareSignInCode && <JoinByQrRow staffId={staffId} />}
    </GroupedList>
  );
}
