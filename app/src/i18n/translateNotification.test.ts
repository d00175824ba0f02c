import { createI18n } from '.';
import { translateNotification } from './translateNotification';

const { t } = createI18n('en');

it.each([
  ['2026-09-22T09:14:59Z', 'Send a selfie now'],
  ['2026-09-22T09:15:00Z', 'You missed a selfie request'],
])('titles a selfie request that expires at 09:15 and arrives at %s %j', (now, expectedTitle) => {
  const event = { type: 'selfie_requested', expiresAt: '2026-09-22T09:15:00Z' };

  expect(translateNotification(t, event, Date.parse(now)).title).toBe(expectedTitle);
});

it('says who moved a checkpoint and how far', () => {
  const event = {
    type: 'checkpoint_moved',
    staffName: 'Ravi Kumar',
    checkpointName: 'Front door',
    distanceM: 2400,
  };

  expect(translateNotification(t, event, 0).body).toBe('Ravi Kumar moved Front door by 2.4 km.');
});
