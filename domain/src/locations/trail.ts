import { sumBy } from '../collections';
import { getDistanceM, type MeasuredPosition } from '../geo';
import type { TimeSpan } from '../schedule';
import { MINUTE_MS } from '../time';
import { isInSpan } from './workingSpans';

export const MAX_PING_GAP_MS = 25 * MINUTE_MS;

/** Phones overstate their accuracy between buildings, so a shorter move is always jitter. */
const MIN_MOVE_M = 50;

/** A phone reports the radius of 68% confidence. Twice that radius covers about 99%. */
const ACCURACY_FACTOR = 2;

export type PingSource = 'tracker' | 'scan' | 'selfie';

export interface Ping extends MeasuredPosition {
  atMs: number;
  source: PingSource;
}

/** Consecutive pings at one spot, at the position of the most accurate one. */
export interface TrailPoint extends MeasuredPosition {
  firstAtMs: number;
  lastAtMs: number;
  sources: PingSource[];
  /** How the previous point leads here. `start` follows a check-in and has no line to it. */
  connection: 'start' | 'tracked' | 'gap';
  /** Whole metres in a straight line from the previous point, also across a gap. */
  distanceM: number;
}

export interface Trail {
  points: TrailPoint[];
  /** Each runs from one ping to the next, more than `MAX_PING_GAP_MS` later. */
  gaps: TimeSpan[];
  distanceM: number;
  pingCount: number;
}

/** Builds one workday's trail. Time between two `workingSpans` adds neither distance nor a gap. */
export function buildTrail(pings: readonly Ping[], workingSpans: readonly TimeSpan[]): Trail {
  const sortedPings = [...pings].sort((a, b) => a.atMs - b.atMs);
  const pingsBySpan = workingSpans.map((span) =>
    sortedPings.filter(({ atMs }) => isInSpan(atMs, span)),
  );
  const points = pingsBySpan.flatMap(mergePings);

  return {
    points,
    gaps: listGaps(points),
    distanceM: sumBy(points, ({ distanceM }) => distanceM),
    pingCount: pingsBySpan.flat().length,
  };
}

function mergePings(sortedPings: readonly Ping[]): TrailPoint[] {
  const points: TrailPoint[] = [];

  for (const ping of sortedPings) {
    const previous = points.at(-1);
    const distanceM = previous ? getMovedDistanceM(previous, ping) : 0;

    if (!previous) {
      points.push(createPoint(ping, 'start', distanceM));
    } else if (ping.atMs - previous.lastAtMs > MAX_PING_GAP_MS) {
      points.push(createPoint(ping, 'gap', distanceM));
    } else if (distanceM > 0) {
      points.push(createPoint(ping, 'tracked', distanceM));
    } else {
      points[points.length - 1] = extendPoint(previous, ping);
    }
  }

  return points;
}

/** Returns 0 if measurement error can explain the distance. */
function getMovedDistanceM(start: MeasuredPosition, end: MeasuredPosition): number {
  const distanceM = getDistanceM(start, end);
  const maxJitterM = Math.max(MIN_MOVE_M, ACCURACY_FACTOR * (start.accuracyM + end.accuracyM));

  return distanceM > maxJitterM ? Math.round(distanceM) : 0;
}

function createPoint(
  { atMs, source, lat, lng, accuracyM }: Ping,
  connection: TrailPoint['connection'],
  distanceM: number,
): TrailPoint {
  const times = { firstAtMs: atMs, lastAtMs: atMs };

  return { lat, lng, accuracyM, ...times, sources: [source], connection, distanceM };
}

function extendPoint(point: TrailPoint, ping: Ping): TrailPoint {
  const { lat, lng, accuracyM } = ping.accuracyM < point.accuracyM ? ping : point;
  const sources = [...new Set([...point.sources, ping.source])];

  return { ...point, lat, lng, accuracyM, lastAtMs: ping.atMs, sources };
}

function listGaps(points: readonly TrailPoint[]): TimeSpan[] {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];

    return previous && point.connection === 'gap'
      ? [{ startMs: previous.lastAtMs, endMs: point.firstAtMs }]
      : [];
  });
}
