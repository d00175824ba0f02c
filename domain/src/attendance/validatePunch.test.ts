import { describe, expect, it } from 'vitest';

import { parseTimeMs } from './test/builders';
import { validatePunch } from './validatePunch';

const METRES_PER_DEGREE_LATITUDE = 111_195;
const VALID = { status: 'valid', flags: [], relocatesCheckpoint: false };

function buildPosition(distanceNorthM) {
  return { lat: 22.7533 + distanceNorthM / METRES_PER_DEGREE_LATITUDE, lng: 75.8937 };
}

function buildRejection(reason) {
  return { status: 'rejected', reason };
}

function validateScan({
  at = '09:00',
  receivedAt = at,
  distanceM = 0,
  clockSkewMs = 0,
  checkpoint = {},
  ...scan
}) {
  return validatePunch(
    {
      ...buildPosition(distanceM),
      accuracyM: 10,
      atMs: parseTimeMs(at),
      secret: 'current',
      isMocked: false,
      ...scan,
    },
    checkpoint && {
      secret: 'current',
      revokedSecrets: [],
      geofence: { ...buildPosition(0), radiusM: 150 },
      replacedGeofences: [],
      relocateUntilMs: null,
      deactivatedAtMs: null,
      ...checkpoint,
    },
    { receivedAtMs: parseTimeMs(receivedAt), clockSkewMs },
  );
}

describe('distance, with a radius of 150 m', () => {
  it.each([
    [190, 60],
    [245, 500],
  ])('accepts %i m with an accuracy of %i m', (distanceM, accuracyM) => {
    expect(validateScan({ distanceM, accuracyM })).toEqual(VALID);
  });

  it.each([
    [215, 60],
    [255, 500],
    [2000, 10],
  ])('rejects %i m with an accuracy of %i m as moved', (distanceM, accuracyM) => {
    expect(validateScan({ distanceM, accuracyM })).toEqual(buildRejection('moved'));
  });

  it('rejects a mocked location', () => {
    expect(validateScan({ isMocked: true })).toEqual(buildRejection('mock_location'));
  });
});

describe('a checkpoint moved 2 km at 12:00', () => {
  const checkpoint = {
    geofence: { ...buildPosition(2000), radiusM: 150 },
    replacedGeofences: [{ ...buildPosition(0), radiusM: 150, replacedAtMs: parseTimeMs('12:00') }],
  };

  it('accepts an earlier scan at the old position', () => {
    expect(validateScan({ checkpoint, at: '09:00', receivedAt: '14:00' })).toEqual(VALID);
  });

  it('rejects a later scan at the old position', () => {
    expect(validateScan({ checkpoint, at: '12:05' })).toEqual(buildRejection('moved'));
  });
});

describe('a relocation window of 09:00–09:30', () => {
  const distantScan = { distanceM: 2000, checkpoint: { relocateUntilMs: parseTimeMs('09:30') } };

  it('relocates on a scan taken and received inside it', () => {
    expect(validateScan({ ...distantScan, at: '09:10' })).toEqual({
      ...VALID,
      relocatesCheckpoint: true,
    });
  });

  it('rejects a distant scan taken before it', () => {
    expect(validateScan({ ...distantScan, at: '08:59', receivedAt: '09:10' })).toEqual(
      buildRejection('moved'),
    );
  });

  it('rejects a distant scan received after it', () => {
    expect(validateScan({ ...distantScan, at: '09:10', receivedAt: '09:31' })).toEqual(
      buildRejection('moved'),
    );
  });

  it('does not relocate to a mocked location', () => {
    expect(validateScan({ ...distantScan, at: '09:10', isMocked: true })).toEqual(
      buildRejection('mock_location'),
    );
  });
});

describe('a secret revoked at 12:00', () => {
  const checkpoint = { revokedSecrets: [{ secret: 'revoked', revokedAtMs: parseTimeMs('12:00') }] };

  it('flags a scan of 09:00 that syncs at 14:00', () => {
    const validation = validateScan({ checkpoint, secret: 'revoked', receivedAt: '14:00' });

    expect(validation).toEqual({ ...VALID, flags: ['revoked_checkpoint_secret'] });
  });

  it('rejects a scan of 12:05', () => {
    const validation = validateScan({ checkpoint, secret: 'revoked', at: '12:05' });

    expect(validation).toEqual(buildRejection('invalid_checkpoint_secret'));
  });

  it('rejects an earlier scan with a secret that was never in force', () => {
    expect(validateScan({ checkpoint, secret: 'other' })).toEqual(
      buildRejection('invalid_checkpoint_secret'),
    );
  });
});

describe('the checkpoint', () => {
  const checkpoint = { deactivatedAtMs: parseTimeMs('12:00') };

  it('must exist in the business', () => {
    expect(validateScan({ checkpoint: null })).toEqual(buildRejection('unknown_checkpoint'));
  });

  it('rejects a scan taken after its removal', () => {
    expect(validateScan({ checkpoint, at: '12:05' })).toEqual(
      buildRejection('inactive_checkpoint'),
    );
  });

  it('accepts a scan taken before its removal', () => {
    expect(validateScan({ checkpoint, at: '09:00', receivedAt: '14:00' })).toEqual(VALID);
  });
});

describe('timestamps', () => {
  it('accepts a scan that is exactly 48 hours old', () => {
    expect(validateScan({ receivedAt: '2026-07-02 09:00:00' })).toEqual(VALID);
  });

  it('rejects a scan that is over 48 hours old', () => {
    expect(validateScan({ receivedAt: '2026-07-02 09:00:01' })).toEqual(
      buildRejection('timestamp_expired'),
    );
  });

  it('accepts a scan exactly 5 minutes in the future', () => {
    expect(validateScan({ receivedAt: '08:55:00' })).toEqual(VALID);
  });

  it('rejects a scan over 5 minutes in the future, although clock skew explains it', () => {
    const validation = validateScan({ receivedAt: '08:54:59', clockSkewMs: 301_000 });

    expect(validation).toEqual(buildRejection('timestamp_in_future'));
  });

  it.each([
    [300_000, []],
    [300_001, ['clock_skew']],
    [-300_001, ['clock_skew']],
  ])('gives a clock skew of %i ms the flags %j', (clockSkewMs, flags) => {
    expect(validateScan({ receivedAt: '10:00', clockSkewMs })).toEqual({ ...VALID, flags });
  });
});
