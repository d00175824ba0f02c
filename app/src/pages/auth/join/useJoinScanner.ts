import { decodeJoinCode } from '@dinbahi/domain/auth';
import { useRef, useState } from 'react';

import { useDevice } from '../../../device/DeviceProvider';
import { useAppDispatch } from '../../../redux/hooks';
import { signInWithJoinCode } from './signInWithJoinCode';

type JoinScannerState =
  | { step: 'scanning' | 'foreign_code' | 'signing_in' | 'camera_failed' }
  | { step: 'sign_in_failed'; error: unknown };

interface JoinScanner {
  state: JoinScannerState;
  handleScan: (payload: string) => Promise<void>;
  handleCameraError: () => void;
  restartScan: () => void;
}

export function useJoinScanner(): JoinScanner {
  const { haptics } = useDevice();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<JoinScannerState>({ step: 'scanning' });
  // The camera reports a code many times before a render, and each repeat would count as a wrong code.
  const hasReadCode = useRef(false);

  async function handleScan(payload: string): Promise<void> {
    if (hasReadCode.current) {
      return;
    }

    const joinCode = decodeJoinCode(payload);
    if (!joinCode) {
      setState({ step: 'foreign_code' });
      return;
    }

    hasReadCode.current = true;
    setState({ step: 'signing_in' });
    haptics.play('selection');
    try {
      await dispatch(signInWithJoinCode(joinCode));
    } catch (error) {
      haptics.play('error');
      setState({ step: 'sign_in_failed', error });
    }
  }

  return {
    state,
    handleScan,
    handleCameraError: () => setState({ step: 'camera_failed' }),
    restartScan() {
      hasReadCode.current = false;
      setState({ step: 'scanning' });
    },
  };
}
