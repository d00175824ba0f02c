import type { Business } from '@dinbahi/domain/businesses';
import type { Checkpoint, Outlet } from '@dinbahi/domain/outlets';

import type { DevServer } from '../startDevServer';
import { signInByEmail, type DemoClient } from './demoClient';
import { DAY_SHIFT, DEMO_OWNER } from './people';

export interface DemoBusiness {
  ownerClient: DemoClient;
  business: Business;
  outlet: Outlet;
  checkpoints: { frontDoor: Checkpoint; storeRoom: Checkpoint };
}

export async function seedBusiness(server: DevServer): Promise<DemoBusiness> {
  const ownerClient = await signInByEmail(server, DEMO_OWNER.email);

  const business = await ownerClient.post<Business>('/businesses', {
    name: 'Agrawal Namkeen',
    ownerName: DEMO_OWNER.name,
  });
  const outlet = await ownerClient.post<Outlet>(`/businesses/${business.id}/outlets`, {
    name: 'Vijay Nagar',
    address: 'Scheme 54, Vijay Nagar, Indore',
    lat: 22.7533,
    lng: 75.8937,
    ...DAY_SHIFT,
  });

  const checkpointsPath = `/outlets/${outlet.id}/checkpoints`;
  const checkpoints = {
    frontDoor: await ownerClient.post<Checkpoint>(checkpointsPath, { name: 'Front door' }),
    storeRoom: await ownerClient.post<Checkpoint>(checkpointsPath, { name: 'Store room' }),
  };

  return { ownerClient, business, outlet, checkpoints };
}
