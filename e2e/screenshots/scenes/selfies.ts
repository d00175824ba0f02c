import type { Demo } from '@dinbahi/dev-server/demo/Demo';
import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene, SceneContext } from '../Scene';

function requestSelfie({ ownerClient, staff }: Demo): Promise<{ id: string }> {
  return ownerClient.post(`/staff/${staff.arif.staffId}/selfie-requests`);
}

async function expireRequest({ demo, page }: SceneContext): Promise<void> {
  demo.server.clock.advanceMinutes(16);
  await page.evaluate(
    (timeMs) => window.previewDevice.clock.setTime(timeMs),
    demo.server.clock.now().getTime(),
  );
}

export const scenes: Scene[] = [
  {
    name: 'owner',
    loginEmail: DEMO_OWNER.email,
    async run(context) {
      const { capture, demo, press, t, waitForText } = context;
      await press(t('tabs.Staff'));
      await press(DEMO_PEOPLE.arif.name);
      await capture('staff-detail');

      await press(t('selfies.request'));
      await waitForText(t('selfies.unanswered.notDelivered'));
      await capture('waiting');

      const { id } = await requestSelfie(demo);
      await demo.staff.arif.client.post(`/selfie-requests/${id}/open`);
      await waitForText(t('selfies.unanswered.delivered'));
      await expireRequest(context);
      await waitForText(t('selfies.unanswered.expired.title'));
      await capture('expired');

      await press(t('common.back'));
      await press(t('selfies.history'));
      await capture('history');

      await press(t('selfies.statuses.done'));
      await capture('received');

      await press(t('common.back'));
      await press(t('selfies.lateSummary'));
      await capture('late', { isFullHeight: true });
    },
  },
  {
    name: 'staff',
    loginEmail: DEMO_PEOPLE.arif.email,
    prepare: requestSelfie,
    async run({ capture, page, press, t, waitForText }) {
      await waitForText(t('selfies.take.title'));
      await capture('home');

      await press(t('selfies.take.title'));
      await waitForText(t('selfies.take.takePhoto'));
      await capture('camera');

      await press(t('selfies.take.takePhoto'));
      await waitForText(t('selfies.take.retake'));
      await capture('review');

      await page.evaluate(() => window.previewDevice.connectivity.setOnline(false));
      await press(t('common.send'));
      await waitForText(t('selfies.sent.pending.hint'));
      await capture('saved');

      await page.evaluate(() => window.previewDevice.connectivity.setOnline(true));
      await waitForText(t('selfies.sent.received.title'));
      await capture('sent');

      await press(t('common.done'));
      await press(t('tabs.Me'));
      await press(t('selfies.myTitle'));
      await press(new RegExp(`^${t('formats.today')}, `));
      await capture('own-photo');
    },
  },
  {
    name: 'problems',
    loginEmail: DEMO_PEOPLE.arif.email,
    prepare: requestSelfie,
    async run(context) {
      const { capture, page, press, t, waitForText } = context;
      await page.evaluate(() => window.previewDevice.camera.setPermission('blocked'));
      await press(t('selfies.take.title'));
      await waitForText(t('selfies.take.problems.camera_denied'));
      await capture('camera-denied');

      await expireRequest(context);
      await waitForText(t('selfies.take.timeOverHint'));
      await capture('time-over');
    },
  },
];
