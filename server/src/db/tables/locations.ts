import type { PingSource, TrackingStatus } from '@dinbahi/domain/locations';

export interface LocationTables {
  /** Holds only positions of field staff between an `in` and its `out`. */
  locationPings: {
    id: string;
    staffId: string;
    at: Date;
    lat: number;
    lng: number;
    accuracyM: number;
    source: PingSource;
  };
  /** What each person's phone last reported. */
  trackingStatuses: { staffId: string; status: TrackingStatus };
}
