import type { RequestCodeInput } from '@dinbahi/domain/auth';
import { type ReactElement, useState } from 'react';

import { RuntimeProviders } from '../components/root/RuntimeProviders';
import { CoreDeviceProvider } from '../device/CoreDeviceProvider';
import { SignInCodeScreen } from '../pages/auth/SignInCodeScreen';
import { SignInScreen } from '../pages/auth/SignInScreen';
import { selectIsSignedIn } from '../redux/authSlice';
import type { CoreRuntime } from '../redux/createCoreRuntime';
import { useAppSelector } from '../redux/hooks';
import { OwnerPage } from './OwnerPage';

/** The owner's web version: sign in, choose checkpoints, print posters. */
export function WebApp({ runtime }: { runtime: CoreRuntime }): ReactElement {
  return (
    <CoreDeviceProvider services={runtime.device}>
      <RuntimeProviders runtime={runtime}>
        <SessionPages />
      </RuntimeProviders>
    </CoreDeviceProvider>
  );
}

function SessionPages(): ReactElement {
  return useAppSelector(selectIsSignedIn) ? <OwnerPage /> : <SignInPages />;
}

function SignInPages(): ReactElement {
  const [recipient, setRecipient] = useState<RequestCodeInput | null>(null);

  return recipient ? (
    <SignInCodeScreen recipient={recipient} onBack={() => setRecipient(null)} />
  ) : (
    <SignInScreen onCodeRequested={setRecipient} />
  );
}
