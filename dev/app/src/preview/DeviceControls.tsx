import type { LocationAccess } from '@dinbahi/app/src/device/location/LocationService';
import type { PermissionStatus } from '@dinbahi/app/src/device/PermissionStatus';
import type { CSSProperties, ReactElement } from 'react';

import type { FakeDevice } from '../fakes/createFakeDevice';
import { DEFAULT_POSITION } from '../fakes/createFakeLocation';
import { CheckboxControl, NumberControl, SelectControl } from './inputControls';

const PERMISSION_STATUSES: PermissionStatus[] = ['granted', 'undetermined', 'denied', 'blocked'];
const LOCATION_ACCESSES: LocationAccess[] = [...PERMISSION_STATUSES, 'approximate', 'services_off'];

export function DeviceControls({ device }: { device: FakeDevice }): ReactElement {
  const { appState, camera, connectivity, location, notifications } = device;

  function tapLatestNotification(): void {
    const notification = notifications.shown.pop();
    if (notification) {
      notifications.tap(notification);
    }
  }

  return (
    <aside style={panelStyle}>
      <CheckboxControl label="Online" onChange={connectivity.setOnline} />
      <CheckboxControl label="In the foreground" onChange={appState.setForeground} />
      <CheckboxControl label="GPS signal" onChange={location.setFixAvailable} />
      <NumberControl
        label="Latitude"
        defaultValue={DEFAULT_POSITION.lat}
        onChange={(lat) => location.setPosition({ lat })}
      />
      <NumberControl
        label="Longitude"
        defaultValue={DEFAULT_POSITION.lng}
        onChange={(lng) => location.setPosition({ lng })}
      />
      <SelectControl label="Camera" options={PERMISSION_STATUSES} onChange={camera.setPermission} />
      <SelectControl
        label="Location"
        options={LOCATION_ACCESSES}
        onChange={location.setForegroundAccess}
      />
      <SelectControl
        label="Background location"
        options={PERMISSION_STATUSES}
        onChange={location.setBackgroundPermission}
      />
      <button onClick={tapLatestNotification}>Tap latest notification</button>
      <button onClick={device.locationTracker.emitFix}>Emit tracking location</button>
      <button onClick={device.periodicTask.run}>Run background task</button>
    </aside>
  );
}

const panelStyle: CSSProperties = { display: 'grid', flex: 'none', gap: 12 };
