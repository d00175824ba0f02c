import { randomUUID } from 'node:crypto';

import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';
import { PERSON_WITHOUT_PHONE } from '@dinbahi/dev-server/demo/seedCorrections';
import { DAY_MS, DEFAULT_TIME_ZONE, MINUTE_MS, toLocalDate } from '@dinbahi/domain/time';

import type { Scene } from '../Scene';

const { gopal, pooja, sunita, suresh } = DEMO_PEOPLE;

function buildPunch({ checkpoints: { frontDoor }, outlet }, { staffId }, at: Date) {
  return {
    id: randomUUID(),
    staffId,
    checkpointId: frontDoor.id,
    secret: frontDoor.secret,
    at,
    lat: outlet.lat,
    lng: outlet.lng,
    accuracyM: 10,
  };
}

export const scenes: Scene[] = [
  {
    name: 'reviews',
    loginEmail: DEMO_OWNER.email,
    prepare(demo) {
      const yesterday = toLocalDate(demo.nowMs - DAY_MS, DEFAULT_TIME_ZONE);
      const lunchPunches = ['13:00', '14:10'].map((time) =>
        buildPunch(demo, demo.staff.suresh, new Date(`${yesterday}T${time}+05:30`)),
      );

      return demo.staff.suresh.client.post('/punches/sync', {
        sentAt: new Date(demo.nowMs),
        punches: lunchPunches,
      });
    },
    async run({ capture, press, t }) {
      await press(t('reviews.dayCount', { count: 2 }));
      await capture('list');

      await press(sunita.name);
      await capture('request');
      await press(t('common.close'));

      await press(pooja.name);
      await capture('rejected-scan');
      await press(t('common.close'));

      await press(suresh.name);
      await capture('missing-check-out');

      await press(t('reviews.openForm'));
      await capture('correct-day');
    },
  },
  {
    name: 'flags',
    loginEmail: DEMO_OWNER.email,
    prepare(demo) {
      const { nowMs, staff } = demo;
      const at = new Date(nowMs - 40 * MINUTE_MS);
      const punch = { ...buildPunch(demo, staff.ravi, at), installationId: staff.suresh.staffId };

      return staff.ravi.client.post('/punches/sync', { sentAt: at, punches: [punch] });
    },
    async run({ capture, demo, press, t }) {
      await press(t('reviews.dayCount', { count: 3 }));
      await press(demo.staff.ravi.name);
      await capture('wrong-clock-and-shared-phone');
    },
  },
  {
    name: 'marks',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('corrections.register.title'));
      await press(`${PERSON_WITHOUT_PHONE.name}: ${t('attendance.classes.full')}`);
      await press(`${gopal.name}: ${t('attendance.classes.absent')}`);
      await capture('register');

      await press(t('corrections.register.save', { count: 2 }));
      await capture('saved');
    },
  },
  {
    name: 'no-phone',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(PERSON_WITHOUT_PHONE.name);
      await capture('calendar');

      await press(t('corrections.range.title'));
      await capture('range');
    },
  },
  {
    name: 'staff',
    loginEmail: sunita.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Me'));
      await press(t('attendance.myTitle'));
      await capture('calendar', { isFullHeight: true });

      await press(t('corrections.request.action'));
      await capture('request');
    },
  },
  {
    name: 'missing-check-out',
    loginEmail: suresh.email,
    async run({ capture, press, t, waitForText }) {
      await waitForText(t('home.missingCheckOutHint'));
      await capture('home');

      await press(t('home.missingCheckOutHint'));
      await capture('day', { isFullHeight: true });
    },
  },
];
