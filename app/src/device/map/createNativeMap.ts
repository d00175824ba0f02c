import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapService } from './MapService';
import { NativeMapView } from './NativeMapView';

/** iOS uses Apple Maps, which needs no key. */
export function createNativeMap(): MapService {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return { isAvailable: Platform.OS === 'ios' || hasGoogleMapsKey, MapView: NativeMapView };
}
