import { act } from '@testing-library/react-native';

import { startPhone } from '.';

export async function openStaffTab(user) {
  const phone = await startPhone(user);
  await phone.openTab('Staff');
  return phone;
}

export async function openManageStaff(phone, name = /^Ravi Kumar/) {
  await phone.press(name);
  await phone.press('Edit and manage');
}

export async function pickDateOrTime(phone, label, value) {
  await phone.press(label);
  await act(() => phone.device.dateTimePicker.pick(value));
}
