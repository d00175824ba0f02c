import type { DayCell, DayMark } from '@dinbahi/domain/reports';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../../../theme';
import { getStatusTone } from '../describeRow';

export const MARK_WIDTH = 10;
const MARK_HEIGHT = 18;

/** Each path is relative to the top left corner of its day. No two marks differ by colour alone. */
const MARK_SHAPES: Record<DayMark, { path: string; strokeWidth: number }> = {
  full: { path: 'm5 3v12', strokeWidth: 5 },
  checked_in: { path: 'm5 3v12', strokeWidth: 5 },
  half: { path: 'm5 10v5', strokeWidth: 5 },
  part: { path: 'm5 14.5v0.5', strokeWidth: 5 },
  absent: { path: 'm2 6l6 6m0 -6l-6 6', strokeWidth: 2 },
  leave: { path: 'm2 9a3 3 0 0 0 6 0a3 3 0 0 0 -6 0', strokeWidth: 1.8 },
  off: { path: 'm3 9h4', strokeWidth: 1.5 },
};

interface MarkStripProps {
  days: readonly DayCell[];
  width: number | '100%';
}

/** Draws a person's days as one path per kind of mark, so that a row mounts few native views. */
export function MarkStrip({ days, width }: MarkStripProps): ReactElement {
  const { tones } = useAppTheme();

  return (
    <Svg
      aria-hidden
      width={width}
      height={MARK_HEIGHT}
      viewBox={`0 0 ${days.length * MARK_WIDTH} ${MARK_HEIGHT}`}
      preserveAspectRatio="xMinYMid meet"
    >
      {[...buildPaths(days)].map(([mark, path]) => (
        <Path
          key={mark}
          d={path}
          fill="none"
          stroke={tones[getStatusTone(mark)].color}
          strokeWidth={MARK_SHAPES[mark].strokeWidth}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}

function buildPaths(days: readonly DayCell[]): Map<DayMark, string> {
  const pathsByMark = new Map<DayMark, string>();

  days.forEach((mark, index) => {
    if (typeof mark === 'string') {
      const dayPath = `M${index * MARK_WIDTH} 0${MARK_SHAPES[mark].path}`;
      pathsByMark.set(mark, (pathsByMark.get(mark) ?? '') + dayPath);
    }
  });

  return pathsByMark;
}
