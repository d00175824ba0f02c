import type { Camera, QrScannerProps } from '@dinbahi/app/src/device/camera/Camera';
import type { ReactElement } from 'react';

import { QrCodeChooser } from './QrCodeChooser';

const checkpointListUrl = process.env.EXPO_PUBLIC_CHECKPOINT_LIST_URL;

/** Adds a chooser to the fake scanner. Automation calls `camera.emitQrFrame` and gets none. */
export function createBrowserQrScanner({ QrScanner }: Camera): Camera['QrScanner'] {
  return function BrowserQrScanner(props: QrScannerProps): ReactElement {
    return (
      <>
        <QrScanner {...props} style={[{ backgroundColor: '#3F3A36' }, props.style]} />
        {checkpointListUrl && (
          <QrCodeChooser checkpointListUrl={checkpointListUrl} onScan={props.onScan} />
        )}
      </>
    );
  };
}
