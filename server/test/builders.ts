import { randomUUID } from 'node:crypto';

import { createSession } from '../src/features/auth/sessions';
import { createApiClient } from './createApiClient';
import type { TestServer } from './startTestServer';

export const OUTLET_POSITION = { lat: 22.7533, lng: 75.8937 };

export const DEFAULT_SCHEDULE = {
  shiftStart: '09:00',
  shiftEnd: '18:00',
  graceMin: 15,
  breakMin: 0,
  weeklyOff: [0],
};

/** Unless a test says otherwise, every record has existed since this date. */
const START_DATE = '2025-01-01';
const CREATED_AT = new Date(`${START_DATE}T00:00:00+05:30`);

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+9198260${String(phoneCount).padStart(5, '0')}`;
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function insertRow(server: TestServer, table: string, values: object) {
  return server.db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
}

/** Opens a session. With `scopeStaffId`, it is the session that a shared code gives. */
export async function signInUser(server: TestServer, userId: string, scopeStaffId = null) {
  const token = await createSession(server.db, { userId, scopeStaffId, createdAt: CREATED_AT });
  return { userId, token, client: createApiClient(server, token) };
}

/** Creates a signed-in user who has no staff record. */
export async function createUser(server: TestServer, { name = '', email = generateEmail() } = {}) {
  const user = await insertRow(server, 'users', {
    authId: email,
    email,
    name,
    createdAt: CREATED_AT,
  });
  return { email, ...(await signInUser(server, user.id)) };
}

export async function createOutlet(
  server: TestServer,
  { businessId },
  { schedule, ...columns } = {},
) {
  const outlet = await insertRow(server, 'outlets', {
    businessId,
    name: 'Vijay Nagar',
    address: 'Scheme 54, Indore',
    ...OUTLET_POSITION,
    radiusM: 150,
    createdAt: CREATED_AT,
    ...columns,
  });
  await insertRow(server, 'outletSchedules', {
    outletId: outlet.id,
    effectiveFrom: START_DATE,
    schedule: { ...DEFAULT_SCHEDULE, ...schedule },
  });

  return { businessId, outletId: outlet.id };
}

export async function createCheckpoint(server: TestServer, { outletId }, columns = {}) {
  const checkpoint = await insertRow(server, 'checkpoints', {
    outletId,
    name: 'Front door',
    secret: randomUUID(),
    createdAt: CREATED_AT,
    ...columns,
  });

  return { checkpointId: checkpoint.id, secret: checkpoint.secret };
}

/** Creates a signed-in owner with a business and one outlet. */
export async function createOwner(
  server: TestServer,
  { name = 'Anil Agrawal', business, outlet } = {},
) {
  const user = await createUser(server, { name });
  const { id: businessId } = await insertRow(server, 'businesses', {
    ownerId: user.userId,
    name: 'Agrawal Namkeen',
    payCycleDay: 1,
    timeZone: 'Asia/Kolkata',
    createdAt: CREATED_AT,
    ...business,
  });
  const { id: staffId } = await insertRow(server, 'staff', {
    businessId,
    userId: user.userId,
    name,
    email: user.email,
    role: 'owner',
    status: 'active',
    joinDate: START_DATE,
    createdAt: CREATED_AT,
  });

  return { ...user, staffId, ...(await createOutlet(server, { businessId }, outlet)) };
}

/**
 * Creates a signed-in staff member at an outlet. `user` links an existing user, and other options
 * are columns of `staff`. With `status: 'invited'` the user is not linked to the record.
 */
export async function createStaff(server: TestServer, { businessId, outletId }, options = {}) {
  const { pay, schedule, user: existingUser, ...columns } = options;
  const { userId, email, token, client } = existingUser ?? (await createUser(server));

  const staff = await insertRow(server, 'staff', {
    businessId,
    userId: columns.status === 'invited' ? null : userId,
    name: 'Ravi Kumar',
    phone: generatePhone(),
    email,
    role: 'staff',
    status: 'active',
    joinDate: START_DATE,
    createdAt: CREATED_AT,
    ...columns,
  });

  const datedKey = { staffId: staff.id, effectiveFrom: staff.joinDate };
  await insertRow(server, 'outletAssignments', { ...datedKey, outletId });
  await insertRow(server, 'payTerms', {
    ...datedKey,
    payType: 'monthly',
    ratePaise: 3_000_000,
    otRatePerHourPaise: 0,
    ...pay,
  });
  if (schedule) {
    await insertRow(server, 'staffSchedules', {
      ...datedKey,
      schedule: { ...DEFAULT_SCHEDULE, ...schedule },
    });
  }

  const { id: staffId, phone } = staff;
  return { staffId, businessId, outletId, userId, phone, email, token, client };
}

export function insertFinalAugustRun(server: TestServer, { businessId, outletId }) {
  return insertRow(server, 'payrollRuns', {
    businessId,
    outletId,
    month: '2026-08',
    fromDate: '2026-08-01',
    toDate: '2026-08-31',
    businessName: 'Agrawal Namkeen',
    outletName: 'Vijay Nagar',
    includeRemainingDays: false,
    finalisedAt: server.clock.now(),
  });
}
