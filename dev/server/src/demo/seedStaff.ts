import type { StaffDetail } from '@dinbahi/domain/staff';

import type { DevServer } from '../startDevServer';
import { signInByEmail, type DemoClient } from './demoClient';
import { DEMO_PEOPLE, type DemoPerson, type DemoPersonKey } from './people';
import type { DemoBusiness } from './seedBusiness';

export interface DemoStaff extends DemoPerson {
  staffId: string;
  client: DemoClient;
}

export function invitePerson(
  { ownerClient, outlet }: DemoBusiness,
  { name, email, phone, isField, pay }: DemoPerson,
): Promise<StaffDetail> {
  return ownerClient.post(`/outlets/${outlet.id}/staff`, { name, email, phone, isField, ...pay });
}

async function addActiveStaff(
  server: DevServer,
  demoBusiness: DemoBusiness,
  person: DemoPerson,
): Promise<DemoStaff> {
  const { id: staffId, inviteCode } = await invitePerson(demoBusiness, person);
  const client = await signInByEmail(server, person.email);
  await client.post('/invites/accept', { inviteCode });

  const { ownerClient } = demoBusiness;
  if (person.isManager) {
    await ownerClient.put(`/staff/${staffId}/role`, { role: 'manager' });
  }
  if (person.ownSchedule) {
    await ownerClient.put(`/staff/${staffId}/schedule`, { schedule: person.ownSchedule });
  }

  return { ...person, staffId, client };
}

export async function seedStaff(
  server: DevServer,
  demoBusiness: DemoBusiness,
): Promise<Record<DemoPersonKey, DemoStaff>> {
  const entries = Object.entries(DEMO_PEOPLE).map(async ([key, person]) => [
    key,
    await addActiveStaff(server, demoBusiness, person),
  ]);

  return Object.fromEntries(await Promise.all(entries));
}
