import type { Demo } from '@dinbahi/dev-server/demo/Demo';
import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene, SceneContext } from '../Scene';

const FIELD_STAFF_ROW = new RegExp(`^${DEMO_PEOPLE.arif.name}, `);

async function openFieldMap({ press, t }: SceneContext): Promise<void> {
  await press(t('tabs.More'));
  await press(t('locations.map.title'));
}

function reportDeniedPermission({ staff: { arif } }: Demo): Promise<unknown> {
  return arif.client.put(`/staff/${arif.staffId}/tracking-status`, { status: 'permission_denied' });
}

export const scenes: Scene[] = [
  {
    name: 'map',
    loginEmail: DEMO_OWNER.email,
    async run(context) {
      const { capture, press, t, waitForText } = context;
      await openFieldMap(context);
      await capture('latest');

      await press(FIELD_STAFF_ROW);
      await capture('trail', { isFullHeight: true });

      await press(t('common.previousDay'));
      await press(t('common.previousDay'));
      await waitForText(t('locations.trail.empty'));
      await capture('no-trail');
    },
  },
  {
    name: 'no-maps-key',
    loginEmail: DEMO_OWNER.email,
    prepare: reportDeniedPermission,
    async run(context) {
      const { capture, page, press, t, waitForText } = context;
      await waitForText(t('tabs.More'));
      await page.evaluate(() => {
        window.previewDevice.map.isAvailable = false;
      });
      await openFieldMap(context);
      await capture('latest-drawing');

      await press(FIELD_STAFF_ROW);
      await press(t('common.previousDay'));
      await capture('trail-drawing');
    },
  },
  {
    name: 'sharing',
    loginEmail: DEMO_PEOPLE.arif.email,
    async run({ capture, page, press, t, waitForText }) {
      await waitForText(t('locations.banner.off'));
      await capture('home-off');

      await page.evaluate(() => window.previewDevice.location.setBackgroundPermission('blocked'));
      await press(t('locations.banner.off'));
      await capture('disclosure');
      await press(t('locations.disclosure.accept'));
      await waitForText(t('common.openSettings'));
      await capture('denied');

      await press(t('common.back'));
      await page.evaluate(() => {
        window.previewDevice.location.setBackgroundPermission('granted');
        window.previewDevice.appState.setForeground(false);
        window.previewDevice.appState.setForeground(true);
      });
      await waitForText(t('locations.banner.on'));
      await capture('home-on');

      await page.evaluate(() => {
        window.previewDevice.connectivity.setOnline(false);
        return window.previewDevice.locationTracker.emitFix();
      });
      await press(t('locations.banner.on'));
      await capture('queue');
    },
  },
];
