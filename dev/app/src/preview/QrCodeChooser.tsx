import { useEffect, useState, type ReactElement } from 'react';

import { pickBrowserFile } from './browserFiles';
import { decodeQrImage } from './decodeQrImage';
import { Popover } from './Popover';

interface CheckpointOption {
  name: string;
  outletName: string;
  payload: string;
}

interface QrCodeChooserProps {
  checkpointListUrl: string;
  onScan(payload: string): void;
}

export function QrCodeChooser({ checkpointListUrl, onScan }: QrCodeChooserProps): ReactElement {
  const [checkpoints, setCheckpoints] = useState<CheckpointOption[]>([]);
  const [errorMessage, setErrorMessage] = useState('');

  useEffect(() => {
    fetch(checkpointListUrl)
      .then((response) => response.json())
      .then((body) => setCheckpoints(body.checkpoints))
      .catch(() => setErrorMessage(`Cannot load the checkpoints from ${checkpointListUrl}.`));
  }, [checkpointListUrl]);

  async function scanImage(): Promise<void> {
    const image = await pickBrowserFile(['image/png', 'image/jpeg']);
    if (!image) {
      return;
    }

    const payload = await decodeQrImage(image);
    if (payload) {
      onScan(payload);
    } else {
      setErrorMessage(`${image.name} has no readable QR code.`);
    }
  }

  return (
    <Popover>
      <strong>Fake camera: choose a code</strong>
      {checkpoints.map(({ name, outletName, payload }) => (
        <button key={payload} onClick={() => onScan(payload)}>
          {name} · {outletName}
        </button>
      ))}
      <button onClick={scanImage}>Scan an image…</button>
      <form
        action={(formData) => onScan(String(formData.get('payload')))}
        style={{ display: 'contents' }}
      >
        <input
          name="payload"
          aria-label="QR payload"
          placeholder="Paste a payload, then Enter"
          required
        />
      </form>
      {errorMessage && <span role="alert">{errorMessage}</span>}
    </Popover>
  );
}
