import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row, Screen, type StatusChipProps } from '../../components';
import { useInbox } from '../../hooks/useInbox';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation';
import { AccountMenu } from './AccountMenu';
import { FEATURE_MENUS } from './featureMenus';
import { PrivacyMenu } from './PrivacyMenu';
import { ProfileSummary } from './ProfileSummary';
import { SettingsMenu } from './SettingsMenu';
import { SignOutMenu } from './SignOutMenu';

/** The last tab: "Me" for staff, and "More" for owners and managers. */
export function MenuScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useMembership();
  const { unreadCount } = useInbox();
  const unreadChip: StatusChipProps = {
    label: t('common.newCount', { count: unreadCount }),
    tone: 'primary',
  };

  return (
    <Screen title={t(role === 'staff' ? 'tabs.Me' : 'tabs.More')}>
      <ProfileSummary />
      {FEATURE_MENUS.map((section) => (
        <GroupedList key={section.titleKey} title={t(section.titleKey)}>
          {section.items
            .filter(({ roles }) => roles.includes(role))
            .map(({ route, icon, titleKey }) => (
              <Row
                key={route}
                icon={icon}
                title={t(titleKey)}
                chip={route === 'ManagerInbox' && unreadCount > 0 ? unreadChip : undefined}
                onPress={() => navigation.dispatch(CommonActions.navigate(route))}
              />
            ))}
        </GroupedList>
      ))}
      <SettingsMenu />
      <AccountMenu />
      <PrivacyMenu />
      <SignOutMenu />
    </Screen>
  );
}
