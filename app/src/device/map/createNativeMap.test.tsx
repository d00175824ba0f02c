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

it('replaces the native line when a dashed segment becomes solid', () => {
  const { MapView } = createNativeMap();
  render(<MapView markers={[]} segments={[{ points: [], isDashed: true }]} />);
  const dashedLine = screen.UNSAFE_getByType('Polyline');

  screen.rerender(<MapView markers={[]} segments={[{ points: [], isDashed: false }]} />);

  expect(screen.UNSAFE_getByType('Polyline')).not.toBe(dashedLine);
});

it('shows India when there are no points', () => {
  expect(renderRegion({})).toMatchObject({ latitude: 22, longitude: 80 });
});
