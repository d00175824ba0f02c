import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { AppParamList } from '../navigation';
import { AcceptInviteScreen } from '../pages/onboarding/AcceptInviteScreen';
import { CreateBusinessScreen } from '../pages/onboarding/CreateBusinessScreen';
import { WelcomeScreen } from '../pages/onboarding/WelcomeScreen';
import { selectIsFullSession } from '../redux/authSlice';
import { useAppSelector } from '../redux/hooks';

const Stack = createNativeStackNavigator<AppParamList>();

/** For a user with no business. A shared-code session cannot create one, so it starts at the invite. */
export function OnboardingStack(): ReactElement {
  const isFullSession = useAppSelector(selectIsFullSession);

  return (
    <Stack.Navigator
      initialRouteName={isFullSession ? 'Welcome' : 'AcceptInvite'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
    </Stack.Navigator>
  );
}
