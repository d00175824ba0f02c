import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene, SceneContext } from '../Scene';

async function openReports({ press, t }: SceneContext): Promise<void> {
  await press(t('tabs.More'));
  await press(t('reports.title'));
}

export const scenes: Scene[] = [
  {
    name: 'attendance',
    loginEmail: DEMO_OWNER.email,
    async run(context) {
      const { capture, press, t } = context;
      await openReports(context);
      await press(t('reports.weekly.label'));
      await capture('menu', { isFullHeight: true });

      await press(t('reports.titles.daily-attendance'));
      await press(t('common.previousDay'));
      await capture('daily');

      await press(t('common.back'));
      await press(t('reports.titles.muster-roll'));
      await press(t('reports.period.previous'));
      await capture('muster-roll', { isFullHeight: true });

      await press(t('reports.period.modes.custom'));
      await capture('choose-dates');
    },
  },
  {
    name: 'trends',
    loginEmail: DEMO_OWNER.email,
    async run(context) {
      const { capture, press, t } = context;
      await openReports(context);
      await press(t('reports.titles.late-arrivals'));
      await capture('late-arrivals');

      await press(DEMO_PEOPLE.pooja.name);
      await capture('late-days');

      await press(t('common.close'));
      await press(t('common.back'));
      await press(t('reports.titles.overtime'));
      await press(t('reports.period.modes.week'));
      await press(t('reports.period.previous'));
      await capture('overtime');

      await press(t('common.back'));
      await press(t('reports.titles.movement'));
      await capture('movement');
    },
  },
  {
    name: 'wages',
    loginEmail: DEMO_OWNER.email,
    async run(context) {
      const { capture, press, t } = context;
      await openReports(context);
      await press(t('reports.titles.wage-register'));
      await press(t('reports.period.previous'));
      await capture('register');

      await press(DEMO_PEOPLE.meena.name);
      await capture('person');
    },
  },
  {
    name: 'outlets',
    loginEmail: DEMO_OWNER.email,
    prepare: ({ ownerClient, business }) =>
      ownerClient.post(`/businesses/${business.id}/outlets`, {
        name: 'Palasia',
        lat: 22.7244,
        lng: 75.8839,
        shiftStart: '09:00',
        shiftEnd: '18:00',
        weeklyOff: [0],
      }),
    async run(context) {
      const { capture, press, t } = context;
      await openReports(context);
      await capture('menu-outlets');

      await press(t('reports.titles.muster-roll'));
      await press(t('reports.period.modes.week'));
      await capture('all-outlets', { isFullHeight: true });

      await press(t('common.back'));
      await press(t('outlets.outlet'));
      await press('Palasia');
      await press(t('reports.titles.late-arrivals'));
      await capture('empty');
    },
  },
];
