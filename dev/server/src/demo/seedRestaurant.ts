import type { Business } from '@dinbahi/domain/businesses';
import type { Checkpoint, Outlet } from '@dinbahi/domain/outlets';

import type { DevServer } from '../startDevServer';
import type { DemoClient } from './demoClient';
import { DEMO_OWNER, RESTAURANT_PEOPLE, RESTAURANT_SHIFT } from './people';
import { seedStaff, type DemoStaff } from './seedStaff';

export interface DemoRestaurant {
  business: Business;
  outlet: Outlet;
  checkpoint: Checkpoint;
  staff: Record<keyof typeof RESTAURANT_PEOPLE, DemoStaff>;
}

/** Adds the owner's second business, whose staff check out after midnight. */
export async function seedRestaurant(
  server: DevServer,
  ownerClient: DemoClient,
): Promise<DemoRestaurant> {
  const business = await ownerClient.post<Business>('/businesses', {
    name: 'Malwa Rasoi',
    ownerName: DEMO_OWNER.name,
  });
  const outlet = await ownerClient.post<Outlet>(`/businesses/${business.id}/outlets`, {
    name: 'Sarafa Bazaar',
    address: 'Bada Sarafa, Rajwada, Indore',
    lat: 22.7179,
    lng: 75.8526,
    ...RESTAURANT_SHIFT,
  });
  const checkpoint = await ownerClient.post<Checkpoint>(`/outlets/${outlet.id}/checkpoints`, {
    name: 'Kitchen door',
  });
  const staff = await seedStaff(server, { ownerClient, outlet }, RESTAURANT_PEOPLE);

  return { business, outlet, checkpoint, staff };
}
