import { samplePhoto } from '@dinbahi/dev-app/src/fakes/samplePhoto';
import { readFileBytes } from '@dinbahi/dev-app/src/fakes/memoryFile';
import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'view',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Staff'));
      await press(DEMO_PEOPLE.ravi.name);
      await press(t('documents.title'));
      await capture('list');
      await press('Aadhaar');
      await capture('photo');
      await press(t('common.back'));
      await press('Joining letter');
      await capture('pdf');
    },
  },
  {
    name: 'add',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, page, press, t }) {
      await press(t('tabs.Staff'));
      await press(DEMO_PEOPLE.pooja.name);
      await press(t('documents.title'));
      await capture('empty');
      await press(t('documents.add'));
      await capture('form');

      await press(t('documents.names.aadhaar'));
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        press(t('documents.pickPhoto')),
      ]);
      const { name, mimeType } = samplePhoto;
      await fileChooser.setFiles({
        name,
        mimeType,
        buffer: Buffer.from(readFileBytes(samplePhoto)),
      });
      await capture('picked', { isFullHeight: true });
    },
  },
  {
    name: 'own',
    loginEmail: DEMO_PEOPLE.ravi.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Me'));
      await press(t('documents.myTitle'));
      await capture('list');
    },
  },
];
