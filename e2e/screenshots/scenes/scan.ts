import type { Demo } from '@dinbahi/dev-server/demo/Demo';
import { DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';
import { encodeCheckpointCode } from '@dinbahi/domain/attendance';

import type { Scene } from '../Scene';

function buildQrPayload({ checkpoints: { frontDoor } }: Demo): string {
  return encodeCheckpointCode({ checkpointId: frontDoor.id, secret: frontDoor.secret });
}

export const scenes: Scene[] = [
  {
    name: 'online',
    loginEmail: DEMO_PEOPLE.ravi.email,
    prepare: async (demo) => demo.server.clock.setTime('2026-09-23T09:02:00+05:30'),
    async run({ capture, demo, page, press, scanQrCode, t, waitForText }) {
      await waitForText(t('home.noScans'));
      await capture('home-empty');

      await press(t('home.scanIn'));
      await waitForText(t('scan.hint'));
      await capture('scanner');
      await scanQrCode('upi://pay?pa=shop@example');
      await capture('foreign-code');
      await scanQrCode(buildQrPayload(demo));
      await waitForText(t('scan.received'));
      await capture('checked-in');

      await press(t('common.done'));
      await press(t('home.scanOut'));
      await scanQrCode(buildQrPayload(demo));
      await waitForText(t('scan.result.ignored'));
      await capture('repeat');

      await page.evaluate(() => window.previewDevice.location.setPosition({ lat: 22.7713 }));
      await press(t('common.done'));
      await press(t('home.scanOut'));
      await scanQrCode(buildQrPayload(demo));
      await waitForText(t('scan.result.rejected'));
      await capture('moved');

      await page.evaluate(() => window.previewDevice.connectivity.setOnline(false));
      await press(t('scan.scanAgain'));
      await scanQrCode(buildQrPayload(demo));
      await waitForText(t('scan.result.unconfirmed'));
      await capture('unconfirmed');

      await press(t('common.done'));
      await press(t('queue.pendingScans', { count: 1 }));
      await capture('queue');
    },
  },
  {
    name: 'offline',
    loginEmail: DEMO_PEOPLE.ravi.email,
    async run({ capture, demo, page, press, scanQrCode, t, waitForText }) {
      await waitForText(t('home.scanOut'));
      await capture('home');

      await page.evaluate(() => window.previewDevice.connectivity.setOnline(false));
      await press(t('home.scanOut'));
      await scanQrCode(buildQrPayload(demo));
      await waitForText(t('scan.savedOnPhone'));
      await capture('checked-out');
      await press(t('common.done'));
      await capture('home-pending', { isFullHeight: true });

      await page.evaluate(() => {
        window.previewDevice.appState.setForeground(false);
        window.previewDevice.clock.setTime('2026-09-23T15:00:00+05:30');
        window.previewDevice.appState.setForeground(true);
      });
      await waitForText(t('queue.overdue'));
      await capture('home-overdue', { isFullHeight: true });
    },
  },
  {
    name: 'problems',
    loginEmail: DEMO_PEOPLE.kavita.email,
    async run({ capture, demo, page, press, scanQrCode, t, waitForText }) {
      await press(t('tabs.More'));
      await press(t('home.menuTitle'));

      await page.evaluate(() => window.previewDevice.location.setFixAvailable(false));
      await press(t('home.scanIn'));
      await scanQrCode(buildQrPayload(demo));
      await waitForText(t('scan.problems.location_unavailable.title'));
      await capture('no-fix');

      await page.evaluate(() => window.previewDevice.location.setForegroundAccess('approximate'));
      await press(t('common.retry'));
      await waitForText(t('common.openSettings'));
      await capture('approximate');

      await page.evaluate(() => window.previewDevice.camera.setPermission('blocked'));
      await press(t('common.back'));
      await waitForText(t('home.allowCamera'));
      await capture('camera-denied');
    },
  },
];
