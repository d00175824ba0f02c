import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'owner',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await capture('today');
      await capture('today-full', { isFullHeight: true });

      await press(new RegExp(`^${t('today.groups.late')}, `));
      await capture('late');

      await press(DEMO_PEOPLE.pooja.name);
      await capture('calendar');
    },
  },
];
