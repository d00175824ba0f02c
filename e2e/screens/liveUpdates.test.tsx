import { api } from '@dinbahi/app/src/services/api';
import { waitFor } from '@testing-library/react-native';

import { inviteStaff } from './test';
import { openStaffList } from './test/openStaffList';

function waitForRunningReads(phone) {
  return Promise.all(phone.getRuntime().store.dispatch(api.util.getRunningQueriesThunk()));
}

const STAFF_LIST_REQUEST = /^GET \/businesses\/.+\/staff/;
const TODAY_REQUEST = /^GET \/outlets\/.+\/(today|reviews)/;

it('shows a change made on another phone', async () => {
  const { owner, phone } = await openStaffList();

  await inviteStaff(owner, { name: 'Pooja Verma' });

  expect(await phone.findByText('Pooja Verma')).toBeOnTheScreen();
});

it('opens one connection however many screens are visited', async () => {
  const { phone } = await openStaffList();

  await phone.openTab('More');
  await phone.openTab('Today');

  expect(phone.countRequests(/socket\.io/)).toBe(1);
});

it('coalesces a burst of 200 changes into a few refetches', async () => {
  const { owner, staff, phone } = await openStaffList();
  const renameStaff = (name) => owner.api.patch(`/staff/${staff.id}`, { name });

  await Promise.all(Array.from({ length: 199 }, (_, index) => renameStaff(`Name ${index}`)));
  await renameStaff('Last Name');
  await phone.findByText('Last Name');

  expect(phone.countRequests(STAFF_LIST_REQUEST)).toBeLessThan(20);
});

it('refetches on return to the foreground', async () => {
  const { phone } = await openStaffList();
  // Closes the live connection, so that only the return can cause a request.
  await phone.setNetwork('losingResponses');
  phone.requests.length = 0;

  await phone.setForeground(true);

  await waitFor(() => expect(phone.countRequests(STAFF_LIST_REQUEST)).toBeGreaterThan(0));
});

describe('a large read', () => {
  it('is not refetched behind another screen', async () => {
    const { owner, phone } = await openStaffList();
    phone.requests.length = 0;

    await inviteStaff(owner, { name: 'Pooja Verma' });
    await phone.findByText('Pooja Verma');

    expect(phone.countRequests(TODAY_REQUEST)).toBe(0);
  });

  it('is not refetched in the background', async () => {
    const { owner, phone } = await openStaffList();
    await phone.openTab('Today');
    await waitForRunningReads(phone);
    await phone.setForeground(false);
    phone.requests.length = 0;

    await inviteStaff(owner, { name: 'Pooja Verma' });
    await waitFor(() => expect(phone.requests).not.toEqual([]));
    await waitForRunningReads(phone);

    expect(phone.countRequests(TODAY_REQUEST)).toBe(0);
  });

  it('shows the missed changes on return to its screen', async () => {
    const { owner, phone } = await openStaffList();
    await inviteStaff(owner, { name: 'Pooja Verma' });
    await phone.findByText('Pooja Verma');

    await phone.openTab('Today');

    expect(await phone.findByText('Pooja Verma')).toBeOnTheScreen();
  });

  it('keeps its rows mounted behind another screen', async () => {
    const { owner, phone } = await openStaffList();
    await phone.openTab('Today');
    await phone.findByText('Ravi Kumar');
    await phone.openTab('Staff');

    await inviteStaff(owner, { name: 'Pooja Verma' });
    await phone.findByText('Pooja Verma');

    expect(phone.getAllByText('Ravi Kumar', { includeHiddenElements: true })).toHaveLength(2);
  });
});
