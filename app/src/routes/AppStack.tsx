import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { AppParamList } from '../navigation';
import { BusinessesScreen } from '../pages/account/BusinessesScreen';
import { ProfileScreen } from '../pages/account/ProfileScreen';
import { AcceptInviteScreen } from '../pages/onboarding/AcceptInviteScreen';
import { CreateBusinessScreen } from '../pages/onboarding/CreateBusinessScreen';
import { RoleTabs } from './RoleTabs';

const Stack = createNativeStackNavigator<AppParamList>();

export function AppStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RoleTabs} />

      {/* Account */}
      <Stack.Screen name="Businesses" component={BusinessesScreen} />
      <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
    </Stack.Navigator>
  );
}
