import type { Trail, TrailPoint } from '@dinbahi/domain/locations';
import type { TimeSpan } from '@dinbahi/domain/schedule';

export type TrailEntry = { key: string } & ({ point: TrailPoint } | { gap: TimeSpan });

/** Lists a trail's points oldest first, with each gap before the point that ends it. */
export function buildTrailEntries({ points, gaps }: Trail): TrailEntry[] {
  return points.flatMap((point, index): TrailEntry[] => {
    const pointEntry = { key: `point-${index}`, point };
    const gap = point.connection === 'gap' && gaps.find(({ endMs }) => endMs === point.firstAtMs);

    return gap ? [{ key: `gap-${index}`, gap }, pointEntry] : [pointEntry];
  });
}
