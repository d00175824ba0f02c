import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createNativeMap } from './createNativeMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

function renderRegion(props) {
  const { MapView } = createNativeMap();
  render(<MapView markers={[]} segments={[]} {...props} />);
  return screen.UNSAFE_getByType('MapView').props.region;
}

it('is available without a Google Maps key only on iOS', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;

  expect(createNativeMap().isAvailable).toBe(Platform.select({ android: false, ios: true }));
});

it('is available with a Google Maps key', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = true;

  expect(createNativeMap().isAvailable).toBe(true);
});

it('fits markers and segments with padding', () => {
  const region = renderRegion({
    markers: [{ id: 'arif', lat: 24, lng: 76 }],
    segments: [{ points: [{ lat: 22, lng: 75 }] }],
  });

  expect(region).toEqual({ latitude: 23, longitude: 75.5, latitudeDelta: 3, longitudeDelta: 1.5 });
});

it('limits the zoom for a single marker', () => {
  const region = renderRegion({ markers: [{ id: 'arif', lat: 22, lng: 75 }] });

  expect(region.latitudeDelta).toBe(0.005);
});

it.each([
  ['remounts when a marker is added', { markers: [{ id: 'amit' }, { id: 'arif' }] }, true],
  [
    'remounts when a dashed segment turns solid',
    { segments: [{ points: [], isDashed: false }] },
    true,
  ],
  ['remounts when the theme changes', { isDark: true }, true],
  ['stays mounted when a marker moves', { markers: [{ id: 'arif', lat: 23, lng: 75 }] }, false],
])('%s', (_case, changedProps, expectedIsRemounted) => {
  const { MapView } = createNativeMap();
  const props = { markers: [{ id: 'arif' }], segments: [{ points: [], isDashed: true }] };
  render(<MapView {...props} />);
  const firstMap = screen.UNSAFE_getByType('MapView');

  screen.rerender(<MapView {...props} {...changedProps} />);

  expect(screen.UNSAFE_getByType('MapView') !== firstMap).toBe(expectedIsRemounted);
});

it('shows India when there are no points', () => {
  expect(renderRegion({})).toMatchObject({ latitude: 22, longitude: 80 });
});
