import { DEFAULT_POSITION } from '@dinbahi/dev-app/src/fakes/createFakeLocation';

import { createApiClient, readSignInCode } from './server';

export const OUTLET_POSITION = { lat: DEFAULT_POSITION.lat, lng: DEFAULT_POSITION.lng };

let sequenceNumber = 0;

export function generateEmail() {
  sequenceNumber += 1;
  return `user${sequenceNumber}@example.com`;
}

/** Returns an Indian mobile number in E.164. */
function generatePhoneNumber() {
  sequenceNumber += 1;
  return `+91${9876500000 + sequenceNumber}`;
}

/** Signs in a new user who has no business. */
export async function createUser(email = generateEmail()) {
  await createApiClient().post('/auth/request', { email });
  const code = await readSignInCode(email);
  const { token, user } = await createApiClient().post('/auth/verify', { email, code });

  return { email, token, userId: user.id, api: createApiClient(token) };
}

/** Creates a business with no outlet, owned by `user` or by a new user. */
export async function createBusiness(fields = {}, user = undefined) {
  const owner = user ?? (await createUser());
  const { id: businessId } = await owner.api.post('/businesses', {
    name: 'Sharma Sweets',
    ownerName: 'Anil Sharma',
    ...fields,
  });

  return { ...owner, businessId };
}

export function createOutlet(owner, fields = {}) {
  return owner.api.post(`/businesses/${owner.businessId}/outlets`, {
    name: 'Vijay Nagar',
    ...OUTLET_POSITION,
    shiftStart: '09:00',
    shiftEnd: '18:00',
    weeklyOff: [0],
    ...fields,
  });
}

/** Creates a user who owns a business with one outlet. */
export async function createOwner({ business = {}, outlet = {} } = {}) {
  const owner = await createBusiness(business);
  const { id: outletId } = await createOutlet(owner, outlet);

  return { ...owner, outletId };
}

export function createCheckpoint(owner, { outletId = owner.outletId, name = 'Front door' } = {}) {
  return owner.api.post(`/outlets/${outletId}/checkpoints`, { name });
}

/** Adds a staff record whose invite is still open. */
export function inviteStaff(owner, { outletId = owner.outletId, ...fields } = {}) {
  return owner.api.post(`/outlets/${outletId}/staff`, {
    name: 'Ravi Kumar',
    phone: generatePhoneNumber(),
    payType: 'monthly',
    ratePaise: 30_000_00,
    ...fields,
  });
}

/** Adds a staff record, and a user who has accepted its invite. */
export async function createStaff(owner, { role = 'staff', ...fields } = {}) {
  const { id: staffId, inviteCode, phone, outletId } = await inviteStaff(owner, fields);
  const user = await createUser();
  await user.api.post('/invites/accept', { inviteCode });

  if (role !== 'staff') {
    await owner.api.put(`/staff/${staffId}/role`, { role });
  }
  return { ...user, businessId: owner.businessId, outletId, staffId, phone };
}

/** Creates an owner, and a staff member who joined on 1 August. */
export async function createEmployment(staffFields = {}) {
  const owner = await createOwner();
  const staff = await createStaff(owner, { joinDate: '2026-08-01', ...staffFields });

  return { owner, staff };
}

/** Starts a session for an invited `staff` record with a code that `owner` shares. */
export async function signInWithSharedCode(owner, staff) {
  const { code } = await owner.api.post(`/staff/${staff.id}/sign-in-code`);

  return createApiClient().post('/auth/verify', { phone: staff.phone, code });
}
