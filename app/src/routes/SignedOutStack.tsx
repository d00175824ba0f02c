import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SignedOutParamList } from '../navigation';
import { DeleteAccountWithCodeScreen } from '../pages/account/deletion/DeleteAccountWithCodeScreen';
import { JoinScannerScreen } from '../pages/auth/join/JoinScannerScreen';
import { SignInCodeScreen } from '../pages/auth/SignInCodeScreen';
import { SignInScreen } from '../pages/auth/SignInScreen';

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn">
        {({ navigation }) => (
          <SignInScreen
            onCodeRequested={(recipient) => navigation.navigate('SignInCode', { recipient })}
            onJoinByQr={() => navigation.navigate('JoinScanner')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="SignInCode">
        {({ navigation, route }) => (
          <SignInCodeScreen
            recipient={route.params.recipient}
            onBack={() => navigation.goBack()}
            onDeleteAccount={(input) => navigation.navigate('DeleteAccountWithCode', input)}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="JoinScanner" component={JoinScannerScreen} />
      <Stack.Screen name="DeleteAccountWithCode" component={DeleteAccountWithCodeScreen} />
    </Stack.Navigator>
  );
}
