import type { Role } from '@dinbahi/domain/staff';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox } from '../hooks/useInbox';
import { useMembership } from '../hooks/useMembership';
import type { TabParamList } from '../navigation';
import { MenuScreen } from '../pages/account/MenuScreen';
import { HomeScreen } from '../pages/home/HomeScreen';
import { InboxScreen } from '../pages/inbox/InboxScreen';
import { useInboxSync } from '../pages/inbox/useInboxSync';
import { LeaveScreen } from '../pages/leave/LeaveScreen';
import { useCacheLeaveContext } from '../pages/leave/useCacheLeaveContext';
import { MessagesScreen } from '../pages/messages/MessagesScreen';
import { useNotificationPrompt } from '../pages/notifications/useNotificationPrompt';
import { PayrollScreen } from '../pages/payroll/PayrollScreen';
import { StaffListScreen } from '../pages/staff/list/StaffListScreen';
import { TodayScreen } from '../pages/today/TodayScreen';
import { useAppSelector } from '../redux/hooks';
import { selectPendingCount } from '../redux/queue/queueSelectors';
import type { IconName } from '../theme';
import { buildTabOptions, FloatingTabBar } from './tabBar';

interface TabDefinition {
  name: keyof TabParamList;
  icon: IconName;
  component: ComponentType;
  roles: Role[];
}

/** In display order. */
const TAB_DEFINITIONS: TabDefinition[] = [
  { name: 'Today', icon: 'home', component: TodayScreen, roles: ['owner', 'manager'] },
  { name: 'Staff', icon: 'staff', component: StaffListScreen, roles: ['owner', 'manager'] },
  { name: 'Payroll', icon: 'wallet', component: PayrollScreen, roles: ['owner'] },
  { name: 'Messages', icon: 'messages', component: MessagesScreen, roles: ['owner', 'manager'] },
  { name: 'Home', icon: 'home', component: HomeScreen, roles: ['staff'] },
  { name: 'Leave', icon: 'calendar', component: LeaveScreen, roles: ['staff'] },
  { name: 'Inbox', icon: 'inbox', component: InboxScreen, roles: ['staff'] },
  { name: 'More', icon: 'more', component: MenuScreen, roles: ['owner', 'manager'] },
  { name: 'Me', icon: 'user', component: MenuScreen, roles: ['staff'] },
];

const Tab = createBottomTabNavigator<TabParamList>();

export function RoleTabs(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  const pendingCount = useAppSelector(selectPendingCount);
  const { unreadCount } = useInbox();
  const badgeCounts: Partial<Record<keyof TabParamList, number>> = {
    Home: pendingCount,
    Inbox: unreadCount,
    More: pendingCount + unreadCount,
  };

  useCacheLeaveContext();
  useInboxSync();
  useNotificationPrompt();

  return (
    <Tab.Navigator tabBar={(props) => <FloatingTabBar {...props} />}>
      {TAB_DEFINITIONS.filter(({ roles }) => roles.includes(role)).map(
        ({ name, icon, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={buildTabOptions({
              title: t(`tabs.${name}`),
              icon,
              badgeCount: badgeCounts[name],
            })}
          />
        ),
      )}
    </Tab.Navigator>
  );
}
