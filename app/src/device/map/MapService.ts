import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapPoint {
  lat: number;
  lng: number;
}

export interface MapMarker extends MapPoint {
  id: string;
  title: string;
  description?: string;
  color: string;
}

export interface MapSegment {
  points: MapPoint[];
  color: string;
  isDashed: boolean;
}

/** The view fits all `markers` and `segments`. */
export interface MapViewProps {
  markers: MapMarker[];
  segments: MapSegment[];
  isDark: boolean;
  onMarkerPress?(markerId: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface MapService {
  /** False on an Android build with no Google Maps key, where mounting `MapView` would crash. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}
