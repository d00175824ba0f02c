import type { TFunction } from 'i18next';

import { formatTime } from '../../i18n';
import type { ScanDay } from '../../services/buildScanDay';

/** Returns the scan card's texts: what the next scan does, and the day's status. */
export function describeScanAction(
  t: TFunction,
  day: ScanDay | null,
  timeZone: string,
): { title: string; status?: string } {
  if (!day) {
    return { title: t('home.scan') };
  }

  const { openInMs, lastOutMs, isDayOff, leave } = day.attendance;
  if (openInMs !== null) {
    const status = t('home.checkedInAt', { time: formatTime(openInMs, timeZone) });
    return { title: t('home.scanOut'), status };
  }

  const title = t('home.scanIn');
  if (lastOutMs !== null) {
    return { title, status: t('home.checkedOutAt', { time: formatTime(lastOutMs, timeZone) }) };
  }
  if (leave && !leave.halfDay) {
    return { title, status: t('home.onLeave') };
  }

  return { title, status: t(isDayOff ? 'home.dayOff' : 'home.notCheckedIn') };
}
