import { useState, type CSSProperties, type ReactElement } from 'react';

import type { FakeDevice } from '../fakes/createFakeDevice';
import { DeviceControls } from './DeviceControls';

/** An iframe gives the app a phone-sized window for its dimensions and modals. */
function PhoneFrame({ name }: { name: string }): ReactElement {
  const [device, setDevice] = useState<FakeDevice>();

  return (
    <>
      <iframe
        name={name}
        title={name}
        src="/"
        onLoad={(event) => setDevice(event.currentTarget.contentWindow?.previewDevice)}
        style={frameStyle}
      />
      {device && <DeviceControls device={device} />}
    </>
  );
}

export function PreviewPage(): ReactElement {
  const [phoneCount, setPhoneCount] = useState(1);

  return (
    <main style={pageStyle}>
      {Array.from({ length: phoneCount }, (_, index) => (
        <PhoneFrame key={index} name={`phone-${index + 1}`} />
      ))}
      <button onClick={() => setPhoneCount(phoneCount + 1)}>Add a phone</button>
    </main>
  );
}

const pageStyle: CSSProperties = {
  display: 'flex',
  flex: 1,
  alignItems: 'flex-start',
  justifyContent: 'safe center',
  gap: 20,
  padding: 20,
  overflow: 'auto',
  background: '#E7E5E4',
  color: '#1C1917',
  font: '14px system-ui',
};

const frameStyle: CSSProperties = {
  flex: 'none',
  width: 390,
  height: 'min(844px, 100% - 12px)',
  border: '6px solid #1C1917',
  borderRadius: 28,
};
