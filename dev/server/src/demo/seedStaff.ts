import type { Outlet } from '@dinbahi/domain/outlets';
import type { StaffDetail } from '@dinbahi/domain/staff';

import type { DevServer } from '../startDevServer';
import { signInByEmail, type DemoClient } from './demoClient';
import type { DemoPerson } from './people';
import type { DemoBusiness } from './seedBusiness';

type Employer = Pick<DemoBusiness, 'ownerClient' | 'outlet'>;

export interface DemoStaff extends DemoPerson {
  staffId: string;
  outlet: Outlet;
  client: DemoClient;
}

export function invitePerson(
  { ownerClient, outlet }: Employer,
  { name, email, phone, isField, pay }: DemoPerson,
): Promise<StaffDetail> {
  return ownerClient.post(`/outlets/${outlet.id}/staff`, { name, email, phone, isField, ...pay });
}

async function addActiveStaff(
  server: DevServer,
  employer: Employer,
  person: DemoPerson,
): Promise<DemoStaff> {
  const { id: staffId, inviteCode } = await invitePerson(employer, person);
  const client = await signInByEmail(server, person.email);
  await client.post('/invites/accept', { inviteCode });

  const { ownerClient, outlet } = employer;
  if (person.isManager) {
    await ownerClient.put(`/staff/${staffId}/role`, { role: 'manager' });
  }
  if (person.ownSchedule) {
    await ownerClient.put(`/staff/${staffId}/schedule`, { schedule: person.ownSchedule });
  }

  return { ...person, staffId, outlet, client };
}

export async function seedStaff<Key extends string>(
  server: DevServer,
  employer: Employer,
  people: Record<Key, DemoPerson>,
): Promise<Record<Key, DemoStaff>> {
  const entries = Object.entries<DemoPerson>(people).map(async ([key, person]) => [
    key,
    await addActiveStaff(server, employer, person),
  ]);

  return Object.fromEntries(await Promise.all(entries));
}
