import type { TrailPoint } from '@dinbahi/domain/locations';
import type { ReactElement } from 'react';

import { LocationMap } from '../../components/map/LocationMap';
import type { MapMarker, MapSegment } from '../../device/map/MapService';
import { useMembership } from '../../hooks/useMembership';
import { formatTime } from '../../i18n';
import { useAppTheme } from '../../theme';
import { formatTimeRange } from './formatTimeRange';

/** Marks the first point, each stay and the last point. A gap is a dashed line. */
export function TrailMap({ points }: { points: TrailPoint[] }): ReactElement {
  const { colors } = useAppTheme();
  const { timeZone } = useMembership();

  const segments = points.flatMap((point, index): MapSegment | [] => {
    const previous = points[index - 1];
    const isDashed = point.connection === 'gap';

    return previous && point.connection !== 'start'
      ? { points: [previous, point], color: isDashed ? colors.outline : colors.primary, isDashed }
      : [];
  });

  const markers = points.flatMap((point, index): MapMarker | [] => {
    const { lat, lng, firstAtMs, lastAtMs, connection } = point;
    const isLast = index === points.length - 1;
    if (connection === 'tracked' && firstAtMs === lastAtMs && !isLast) {
      return [];
    }

    return {
      id: String(index),
      lat,
      lng,
      title: formatTime(isLast ? lastAtMs : firstAtMs, timeZone),
      description:
        lastAtMs > firstAtMs ? formatTimeRange(firstAtMs, lastAtMs, timeZone) : undefined,
      color: isLast ? colors.success : colors.primary,
    };
  });

  return <LocationMap markers={markers} segments={segments} />;
}
