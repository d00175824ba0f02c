import { randomUUID } from 'node:crypto';

import { signOut } from '@dinbahi/app/src/redux/session';
import { registerBackgroundTasks } from '@dinbahi/app/src/tasks/registerBackgroundTasks';
import { act, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  createApiClient,
  createCheckpoint,
  createEmployment,
  createOwner,
  inviteStaff,
  setTime,
  startPhone,
} from './test';
import { BROADCAST_BODY, sendBroadcast } from './test/broadcasts';
import { sendCasualLeave } from './test/leave';
import { startPhoneOnTab } from './test/navigation';
import { tapNotification, waitForNotification } from './test/notifications';
import { takePhoto } from './test/selfies';
import { syncScan } from './test/syncScan';

async function listUndelivered({ api }) {
  return (await api.get('/notifications/undelivered')).notifications;
}

function findHeading(phone, name) {
  return phone.findByRole('heading', { name });
}

describe('delivery', () => {
  it("shows a notification in the app's language", async () => {
    const { owner, staff } = await createEmployment();
    const phone = await startPhone(owner, (device) => device.locale.setLanguageCodes(['hi']));

    await sendCasualLeave(staff, staff, '2026-09-28');

    expect(await waitForNotification(phone, 'leave_requested')).toMatchObject({
      title: 'Ravi Kumar ने छुट्टी माँगी है',
      body: '28 सितंबर',
    });
  });

  it('shows a notification once when both the launch and the connection bring it', async () => {
    const { owner, staff } = await createEmployment();
    await sendBroadcast(owner);

    const phone = await startPhone(staff);

    await waitFor(async () => expect(await listUndelivered(staff)).toEqual([]));
    expect(phone.device.notifications.shown).toMatchObject([
      { title: 'Anil Sharma', body: BROADCAST_BODY },
    ]);
  });

  it("judges a selfie request's expiry by the server's clock", async () => {
    const { owner, staff } = await createEmployment();
    const phone = await startPhone(staff, ({ clock }) =>
      clock.setTime('2026-09-22T10:00:00+05:30'),
    );

    await owner.api.post(`/staff/${staff.staffId}/selfie-requests`);

    expect(await waitForNotification(phone, 'selfie_requested')).toMatchObject({
      title: 'Send a selfie now',
    });
  });

  describe('with no live connection', () => {
    async function missBroadcast() {
      const { owner, staff } = await createEmployment();
      const phone = await startPhoneOnTab(staff, 'Inbox');
      await phone.findByText('Nothing here yet');
      await phone.setNetwork('blockingWebSockets');
      await sendBroadcast(owner);

      return phone;
    }

    it('fetches from the periodic task', async () => {
      const phone = await missBroadcast();
      registerBackgroundTasks(phone.getRuntime());

      await act(() => phone.device.periodicTask.run());

      expect(phone.device.notifications.shown).toMatchObject([{ body: BROADCAST_BODY }]);
    });

    it('fetches on Inbox refresh', async () => {
      const phone = await missBroadcast();

      await act(async () => phone.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

      expect(await waitForNotification(phone, 'broadcast_sent')).toMatchObject({
        body: BROADCAST_BODY,
      });
    });

    it('leaves nothing in the tray when the user signs out during a delivery', async () => {
      const phone = await missBroadcast();
      const { notifications, periodicTask } = phone.device;
      jest.spyOn(notifications, 'show').mockImplementationOnce(async (notification) => {
        await phone.getRuntime().store.dispatch(signOut());
        await notifications.show(notification);
      });
      registerBackgroundTasks(phone.getRuntime());

      await act(() => periodicTask.run());

      expect(notifications.shown).toEqual([]);
    });

    it('leaves undelivered what a background app may not show', async () => {
      const phone = await missBroadcast();
      phone.device.notifications.setPermission('blocked');
      await phone.setForeground(false);
      registerBackgroundTasks(phone.getRuntime());

      await act(() => phone.device.periodicTask.run());

      expect(phone.requests).not.toContain('POST /notifications/acknowledge');
    });
  });
});

describe('the permission', () => {
  async function startWithPermission(status) {
    const { owner, staff } = await createEmployment();
    const phone = await startPhone(staff, (device) => device.notifications.setPermission(status));
    await phone.openTab('Inbox');

    return { owner, phone };
  }

  it('is requested after sign-in', async () => {
    const { phone } = await startWithPermission('undetermined');

    expect(await phone.device.notifications.getPermission()).toBe('granted');
  });

  it('when blocked, can be granted in Settings from the Inbox', async () => {
    const { phone } = await startWithPermission('blocked');

    await phone.press('Turn on notifications');

    expect(phone.device.linking.opened).toEqual([{ type: 'settings' }]);
  });

  it('when blocked, turns a notification into a toast', async () => {
    const { owner, phone } = await startWithPermission('blocked');

    await sendBroadcast(owner);

    expect(await phone.findToast(`Anil Sharma: ${BROADCAST_BODY}`)).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  async function receiveBroadcast() {
    const { owner, staff } = await createEmployment();
    const phone = await startPhone(staff);
    await sendBroadcast(owner);
    await waitForNotification(phone, 'broadcast_sent');

    return phone;
  }

  it('opens a broadcast from the background', async () => {
    const phone = await receiveBroadcast();
    await phone.setForeground(false);

    await tapNotification(phone, 'broadcast_sent');
    await phone.setForeground(true);

    expect(await phone.findByText(BROADCAST_BODY)).toBeOnTheScreen();
  });

  it('opens a broadcast from a cold start', async () => {
    const phone = await receiveBroadcast();
    await phone.findByRole('tab', { name: 'Inbox' });
    await phone.closeApp();

    await tapNotification(phone, 'broadcast_sent');
    await phone.restartApp();

    expect(await phone.findByText(BROADCAST_BODY)).toBeOnTheScreen();
  });

  it('switches to the business that the notification is from', async () => {
    const user = await createOwner();
    const employer = await createOwner({ business: { name: 'Gupta Traders' } });
    await setTime('2026-09-22T09:01:00+05:30');
    const { inviteCode } = await inviteStaff(employer);
    await user.api.post('/invites/accept', { inviteCode });
    await sendBroadcast(employer);
    const phone = await startPhone(user);
    await phone.findByRole('tab', { name: 'Payroll' });

    await tapNotification(phone, 'broadcast_sent');

    expect(await phone.findByText(BROADCAST_BODY)).toBeOnTheScreen();
    expect(phone.getByText('Gupta Traders')).toBeOnTheScreen();
  });

  async function createDecidedLeave() {
    const { owner, staff } = await createEmployment();
    const { id } = await sendCasualLeave(staff, staff, '2026-09-28');
    await owner.api.post(`/leave-requests/${id}/decision`, { status: 'approved' });

    return { owner, staff };
  }

  it('opens the leave requests for the owner', async () => {
    const { owner } = await createDecidedLeave();
    const phone = await startPhone(owner);

    await tapNotification(phone, 'leave_requested');

    expect(await findHeading(phone, 'Leave requests')).toBeOnTheScreen();
  });

  it('opens the leave decision for the staff member', async () => {
    const { staff } = await createDecidedLeave();
    const phone = await startPhone(staff);

    await tapNotification(phone, 'leave_decided');

    expect(await phone.findByText('Approved')).toBeOnTheScreen();
  });

  async function createDecidedCorrection() {
    const { owner, staff } = await createEmployment();
    const request = { id: randomUUID(), date: '2026-08-31', inTime: '09:00', outTime: '18:00' };
    await staff.api.post('/correction-requests', { ...request, staffId: staff.staffId });
    await owner.api.post(`/correction-requests/${request.id}/decision`, { status: 'approved' });

    return { owner, staff };
  }

  it('opens the reviews for the owner', async () => {
    const { owner } = await createDecidedCorrection();
    const phone = await startPhone(owner);

    await tapNotification(phone, 'correction_requested');

    expect(await findHeading(phone, 'To review')).toBeOnTheScreen();
  });

  it('opens the corrected day for the staff member', async () => {
    const { staff } = await createDecidedCorrection();
    const phone = await startPhone(staff);

    await tapNotification(phone, 'correction_decided');

    expect(await phone.findByText(/Monday, 31 August/)).toBeOnTheScreen();
  });

  it('opens the camera for the staff member, and the selfie for the owner', async () => {
    const { owner, staff } = await createEmployment();
    await owner.api.post(`/staff/${staff.staffId}/selfie-requests`);
    const [ownerPhone, staffPhone] = [await startPhone(owner), await startPhone(staff)];
    await tapNotification(staffPhone, 'selfie_requested');
    await takePhoto(staffPhone);
    await staffPhone.press('Send');

    await tapNotification(ownerPhone, 'selfie_submitted');

    expect(await ownerPhone.findByLabelText('Selfie of Ravi Kumar')).toBeOnTheScreen();
  });

  it('opens the sign-in requests', async () => {
    const { owner, staff } = await createEmployment();
    await createApiClient().post('/auth/request', { phone: staff.phone });
    const phone = await startPhone(owner);

    await tapNotification(phone, 'sign_in_requested');

    expect(await findHeading(phone, 'Sign-in requests')).toBeOnTheScreen();
  });

  it('opens a moved checkpoint', async () => {
    const { owner, staff } = await createEmployment();
    const checkpoint = await createCheckpoint(owner);
    await owner.api.post(`/checkpoints/${checkpoint.id}/allow-relocation`);
    await syncScan(staff, checkpoint, '2026-09-22T09:05:00+05:30');
    const phone = await startPhone(owner);

    await tapNotification(phone, 'checkpoint_moved');

    expect(await findHeading(phone, 'Front door')).toBeOnTheScreen();
  });
});
