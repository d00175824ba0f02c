import type { LocalFile } from '../../../device/files/LocalFile';
import type { LocationFix } from '../../../device/location/LocationService';

/** A photo that the person has taken and not yet sent. It has no stamp. */
export interface SelfieDraft {
  photo: LocalFile;
  fix: LocationFix;
  /** By the phone's clock. */
  takenAtMs: number;
}
