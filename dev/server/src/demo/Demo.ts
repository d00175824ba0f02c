import type { LocalDate } from '@dinbahi/domain/time';

import type { DevServer } from '../startDevServer';
import type { DemoPersonKey } from './people';
import type { DemoBusiness } from './seedBusiness';
import type { DemoRestaurant } from './seedRestaurant';
import type { DemoStaff } from './seedStaff';

/** What each feature's seed receives. A seed may set `server.clock` to any time up to `nowMs`. */
export interface Demo extends DemoBusiness {
  server: DevServer;
  staff: Record<DemoPersonKey, DemoStaff>;
  /** The second business. The other fields describe the first, a shop. */
  restaurant: DemoRestaurant;
  /** The first day of the month before last, when the businesses and their staff were added. */
  startDate: LocalDate;
  today: LocalDate;
  nowMs: number;
}
