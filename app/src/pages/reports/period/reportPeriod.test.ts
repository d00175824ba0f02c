import { getAdjacentPeriod, getPeriodAtDate } from './reportPeriod';

describe('getPeriodAtDate', () => {
  it.each(['2026-09-21', '2026-09-27'])('starts the week of %s on Monday 21 September', (date) => {
    expect(getPeriodAtDate('week', date, 1)).toMatchObject({
      from: '2026-09-21',
      to: '2026-09-27',
    });
  });

  it('uses the pay period as the month', () => {
    expect(getPeriodAtDate('month', '2026-10-03', 7)).toMatchObject({
      from: '2026-09-07',
      to: '2026-10-06',
    });
  });
});

describe('getAdjacentPeriod', () => {
  it('steps from March back to the whole of February', () => {
    const march = { mode: 'month', from: '2026-03-01', to: '2026-03-31' };

    expect(getAdjacentPeriod(march, -1, 1)).toMatchObject({ from: '2026-02-01', to: '2026-02-28' });
  });

  it('steps a custom range by its own length', () => {
    const range = { mode: 'custom', from: '2026-09-01', to: '2026-09-10' };

    expect(getAdjacentPeriod(range, 1, 1)).toMatchObject({ from: '2026-09-11', to: '2026-09-20' });
  });
});
