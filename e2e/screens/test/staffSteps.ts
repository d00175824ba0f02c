export const INVITE_CODE = /^[2-9A-HJ-NP-Z]{6}$/;

export async function readInviteCode(phone) {
  return (await phone.findByText(INVITE_CODE)).props.children;
}

export async function openManageStaff(phone, name = /^Ravi Kumar/) {
  await phone.press(name);
  await phone.press('Edit and manage');
}
