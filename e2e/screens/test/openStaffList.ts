import { createOwner, inviteStaff } from './builders';
import { startPhoneOnTab } from './navigation';

/** Starts an owner's phone on a loaded staff list, which is the sample read of the cache tests. */
export async function openStaffList() {
  const owner = await createOwner();
  const staff = await inviteStaff(owner);
  const phone = await startPhoneOnTab(owner, 'Staff');
  await phone.findByText('Ravi Kumar');

  return { owner, staff, phone };
}
