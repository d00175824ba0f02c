import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { AppParamList } from '../navigation';
import { DeleteAccountScreen } from '../pages/account/deletion/DeleteAccountScreen';
import { AccessClosedScreen } from '../pages/onboarding/AccessClosedScreen';

const Stack = createNativeStackNavigator<AppParamList>();

/** For a shared-code session whose staff record is deactivated. */
export function AccessClosedStack({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="AccessClosed">
        {() => <AccessClosedScreen onRetry={onRetry} />}
      </Stack.Screen>
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
