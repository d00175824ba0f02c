import { startPhone } from './phone';

export async function startPhoneOnTab(user, tabName: string, prepareDevice = undefined) {
  const phone = await startPhone(user, prepareDevice);
  await phone.openTab(tabName);

  return phone;
}

/** Starts an owner's or a manager's phone on the screen behind a row of More. */
export async function openMoreScreen(user, rowTitle: string, prepareDevice = undefined) {
  const phone = await startPhoneOnTab(user, 'More', prepareDevice);
  await phone.press(rowTitle);

  return phone;
}
