import { waitFor } from '@testing-library/react-native';

import {
  createEmployment,
  createOutlet,
  createStaff,
  inviteStaff,
  setTime,
  startPhone,
} from './test';
import { BROADCAST_BODY, listBroadcasts, sendBroadcast } from './test/broadcasts';
import { startPhoneOnTab } from './test/navigation';
import { waitForNotification } from './test/notifications';

const UNREAD_ROW = `New, Anil Sharma, ${BROADCAST_BODY}, 09:00`;

async function writeMessage(sender) {
  const phone = await startPhoneOnTab(sender, 'Messages');
  await phone.press('Write a message');
  await phone.fillField('Your message', BROADCAST_BODY);

  return phone;
}

function getTabBadge(phone, tabName) {
  return phone.getByRole('tab', { name: tabName }).props.accessibilityValue.text;
}

it('acceptance check 10: a broadcast reaches one outlet, and its read count rises', async () => {
  const { owner, staff } = await createEmployment();
  await createStaff(owner, { name: 'Meena Joshi' });
  const { id: outletId } = await createOutlet(owner, { name: 'Palasia' });
  const otherOutletPhone = await startPhone(await createStaff(owner, { outletId }));
  const staffPhone = await startPhoneOnTab(staff, 'Inbox');
  const ownerPhone = await writeMessage(owner);

  await ownerPhone.press('Send to');
  await ownerPhone.press('Vijay Nagar');
  await ownerPhone.press('Send');
  await ownerPhone.findByText('Read by 0 of 2');
  await waitForNotification(staffPhone, 'broadcast_sent');
  await staffPhone.press(UNREAD_ROW);

  expect(await ownerPhone.findByText('Read by 1 of 2')).toBeOnTheScreen();
  await otherOutletPhone.openTab('Inbox');
  expect(await otherOutletPhone.findByText('Nothing here yet')).toBeOnTheScreen();
  expect(otherOutletPhone.device.notifications.shown).toEqual([]);
});

describe('Messages', () => {
  it('offers an SMS for a person who is not on the app', async () => {
    const { owner } = await createEmployment();
    const invited = await inviteStaff(owner, { name: 'Deepak Chouhan' });
    await sendBroadcast(owner);
    const phone = await startPhoneOnTab(owner, 'Messages');

    await phone.press(/Read by 0 of 2/);
    await phone.findByLabelText('Deepak Chouhan, Not on the app yet');
    await phone.press('Send it to Deepak Chouhan by SMS');

    expect(phone.device.linking.opened).toEqual([
      { type: 'sms', phone: invited.phone, body: BROADCAST_BODY },
    ]);
  });

  it('sends once when a lost response makes the owner send again', async () => {
    const { owner } = await createEmployment();
    const phone = await writeMessage(owner);
    await phone.setNetwork('losingResponses');
    await phone.press('Send');
    await phone.findByRole('alert');

    await phone.setNetwork('online');
    await phone.press('Send');

    await phone.findToast('Message sent');
    expect(await listBroadcasts(owner)).toHaveLength(1);
  });

  it('names the business that a message to everyone goes to', async () => {
    const phone = await writeMessage((await createEmployment()).owner);

    expect(phone.getByText('To: Everyone at Sharma Sweets')).toBeOnTheScreen();
  });

  it("sends a manager's message to their own outlet", async () => {
    const { owner } = await createEmployment();
    const phone = await writeMessage(await createStaff(owner, { role: 'manager' }));

    await phone.press('Send');

    const row = await phone.findByLabelText(
      `Vijay Nagar, ${BROADCAST_BODY}, Read by 0 of 1, 09:00`,
    );
    expect(row).toBeOnTheScreen();
  });
});

describe('Inbox', () => {
  async function openInboxWithBroadcast(fields = {}) {
    const { owner, staff } = await createEmployment();
    await sendBroadcast(owner, fields);
    const phone = await startPhoneOnTab(staff, 'Inbox');
    await phone.findByLabelText(/^New, Anil Sharma/);

    return { owner, phone };
  }

  it('counts a message in the badge until it is opened, also offline', async () => {
    const { phone } = await openInboxWithBroadcast();
    await phone.setNetwork('offline');
    expect(getTabBadge(phone, 'Inbox')).toBe('1 new');

    await phone.press(UNREAD_ROW);
    await phone.press('Back');

    expect(getTabBadge(phone, 'Inbox')).toBeUndefined();
  });

  it('reports a message that was opened offline after a restart', async () => {
    const { owner, phone } = await openInboxWithBroadcast();
    await phone.setNetwork('offline');
    await phone.press(UNREAD_ROW);
    await phone.closeApp();

    await phone.setNetwork('online');
    await phone.restartApp();

    await waitFor(async () =>
      expect(await listBroadcasts(owner)).toMatchObject([{ readCount: 1 }]),
    );
  });

  it('reads a Hindi message aloud in Hindi in an English app', async () => {
    const { phone } = await openInboxWithBroadcast({ body: 'कल छुट्टी है' });

    await phone.press(/^New, Anil Sharma/);
    await phone.press('Listen');

    expect(phone.device.speech.utterances).toEqual([{ text: 'कल छुट्टी है', languageCode: 'hi' }]);
  });

  it('stops reading aloud when the message is closed', async () => {
    const { phone } = await openInboxWithBroadcast();
    await phone.press(UNREAD_ROW);
    await phone.press('Listen');

    await phone.press('Back');

    expect(phone.device.speech.isSpeaking()).toBe(false);
  });

  async function openInboxWithSelfieRequest() {
    const { owner, staff } = await createEmployment();
    await owner.api.post(`/staff/${staff.staffId}/selfie-requests`);
    const phone = await startPhoneOnTab(staff, 'Inbox');
    await phone.findByText('By 09:15');

    return phone;
  }

  it('opens a selfie request with its countdown', async () => {
    const phone = await openInboxWithSelfieRequest();

    await phone.press('New, Send a selfie, Anil Sharma asked for it, By 09:15, 09:00');

    expect(await phone.findByText(/15:00/)).toBeOnTheScreen();
  });

  it('drops a selfie request when it expires', async () => {
    const phone = await openInboxWithSelfieRequest();

    await setTime('2026-09-22T09:15:00+05:30');

    expect(await phone.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('opens from More for a manager, with the unread count', async () => {
    const { owner, staff: manager } = await createEmployment({ role: 'manager' });
    const phone = await startPhoneOnTab(manager, 'More');

    await sendBroadcast(owner);

    await waitFor(() => expect(getTabBadge(phone, 'More')).toBe('1 new'));
    await phone.press('Inbox, 1 new');
    expect(await phone.findByLabelText(UNREAD_ROW)).toBeOnTheScreen();
  });
});
