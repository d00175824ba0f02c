import { decodeCheckpointCode, type CheckpointCode } from '@dinbahi/domain/attendance';
import { useEffect, useRef, useState } from 'react';

import { useDevice } from '../../device/DeviceProvider';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation';
import { useAppDispatch } from '../../redux/hooks';
import { createScanLocator } from './createScanLocator';
import { recordScan } from './recordScan';

export type ScanFailure = 'camera_failed' | 'location_unavailable' | 'write_failed';

type ScanPhase = 'scanning' | 'locating' | 'sending';

interface ScanAttempt {
  phase: ScanPhase;
  hasSeenForeignCode: boolean;
  handleFrame(payload: string): void;
}

/** Turns the first decoded checkpoint code into one punch, and then opens its result. */
export function useScanAttempt(onFailure: (failure: ScanFailure) => void): ScanAttempt {
  const device = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { staffId } = useMembership();

  const [locator] = useState(() => createScanLocator(device));
  const [phase, setPhase] = useState<ScanPhase>('scanning');
  const [hasSeenForeignCode, setHasSeenForeignCode] = useState(false);
  // A ref, because several frames can decode before the next render.
  const hasCode = useRef(false);

  useEffect(() => locator.prefetchFix(), [locator]);

  async function submitCode(code: CheckpointCode): Promise<void> {
    const atMs = device.clock.now().getTime();

    setPhase('locating');
    const fix = await locator.getFix(atMs);
    // Going back cancels the scan: an unannounced punch would swap the next scan's in and out.
    if (!navigation.isFocused()) {
      return;
    }
    if (!fix) {
      return onFailure('location_unavailable');
    }

    setPhase('sending');
    const punchId = await dispatch(recordScan({ staffId, code, atMs, fix })).catch(() => null);
    if (punchId === null) {
      onFailure('write_failed');
    } else if (navigation.isFocused()) {
      navigation.replace('ScanResult', { punchId });
    }
  }

  function handleFrame(payload: string): void {
    const code = decodeCheckpointCode(payload);

    if (!code) {
      setHasSeenForeignCode(true);
    } else if (!hasCode.current) {
      hasCode.current = true;
      void submitCode(code);
    }
  }

  return { phase, hasSeenForeignCode, handleFrame };
}
