import { act, fireEvent } from '@testing-library/react-native';

import { createOwner, createStaff, startPhone } from '.';

/** Requests a selfie at the current time, and opens it from the staff member's Home. */
export async function openSelfieRequest(prepareDevice = undefined) {
  const owner = await createOwner();
  const staff = await createStaff(owner);
  const { id } = await owner.api.post(`/staff/${staff.staffId}/selfie-requests`);
  const phone = await startPhone(staff, prepareDevice);
  await phone.press(/^Send a selfie/);
  await phone.findByText('Asked by Anil Sharma');

  return { owner, staff, phone, fetchRequest: () => owner.api.get(`/selfie-requests/${id}`) };
}

/** Takes a photo, and reports that its preview has loaded, as the native image view does. */
export async function takePhoto(phone) {
  await phone.press('Take photo');
  const preview = await phone.findByLabelText('Your selfie');
  await act(async () => fireEvent(preview, 'load'));
}
