import type { Staff } from '@dinbahi/domain/staff';
import { formatPhone } from '@dinbahi/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../../components';
import { useContactLinks } from '../../../hooks/useContactLinks';
import { useAppNavigation } from '../../../navigation';

interface ContactMenuProps {
  staff: Staff;
  isEditable: boolean;
}

export function ContactMenu({ staff, isEditable }: ContactMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openDialer } = useContactLinks();
  const { phone } = staff;

  return (
    <GroupedList>
      {isEditable && (
        <Row
          icon="userEdit"
          title={t('staff.form.edit')}
          detail={t('staff.detail.editDetail')}
          onPress={() => navigation.navigate('EditStaff', { staffId: staff.id })}
        />
      )}
      {phone !== null && (
        <Row
          icon="call"
          title={t('staff.detail.call')}
          detail={formatPhone(phone)}
          onPress={() => openDialer(phone)}
        />
      )}
    </GroupedList>
  );
}
