import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { AppParamList } from '../navigation';
import { DeleteAccountScreen } from '../pages/account/deletion/DeleteAccountScreen';
import { AcceptInviteScreen } from '../pages/onboarding/AcceptInviteScreen';
import { CreateBusinessScreen } from '../pages/onboarding/CreateBusinessScreen';
import { WelcomeScreen } from '../pages/onboarding/WelcomeScreen';

const Stack = createNativeStackNavigator<AppParamList>();

/** For a user with no business. */
export function OnboardingStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
