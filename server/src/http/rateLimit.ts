import { createHash } from 'node:crypto';

import type { ErrorCode } from '@dinbahi/domain/api';
import type { RequestHandler } from 'express';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from './ApiError';

const LOCAL_ALLOWANCE_FRACTION = 0.1;

export class RateLimitError extends ApiError {
  constructor(
    code: ErrorCode,
    message: string,
    readonly retryAfterMs: number,
  ) {
    super(429, code, message);
  }
}

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowSeconds: number;
}

async function consumePoint(
  limiter: RateLimiterMemory | RateLimiterPostgres,
  key: string,
): Promise<RateLimiterRes> {
  try {
    return await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      const message = `Rate limit ${limiter.keyPrefix} exceeded`;
      throw new RateLimitError('rate_limited', message, rejection.msBeforeNext);
    }
    throw rejection;
  }
}

/** Counts one request for `key` across all server processes, and throws a 429 past the limit. */
export async function enforceRateLimit(
  { pool }: { pool: Pool },
  rateLimit: RateLimit,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rateLimit.name,
    points: rateLimit.maxRequests,
    duration: rateLimit.windowSeconds,
  });

  // Hashing bounds the key's length and keeps addresses out of the table.
  await consumePoint(limiter, createHash('sha256').update(key).digest('base64url'));
}

/**
 * Limits a session across all processes. Each process counts its first requests of a minute in
 * memory alone, so ordinary use costs no query, and each further process adds that allowance.
 */
export function limitSessionRequests(
  context: { pool: Pool },
  requestsPerMinute: number,
): RequestHandler {
  const localAllowance = Math.floor(requestsPerMinute * LOCAL_ALLOWANCE_FRACTION);
  const sharedLimit: RateLimit = {
    name: 'session',
    maxRequests: requestsPerMinute - localAllowance,
    windowSeconds: 60,
  };
  const localLimiter = new RateLimiterMemory({
    keyPrefix: sharedLimit.name,
    points: requestsPerMinute,
    duration: sharedLimit.windowSeconds,
  });

  return async ({ actor }, _response, next) => {
    const { consumedPoints } = await consumePoint(localLimiter, actor.sessionId);
    if (consumedPoints > localAllowance) {
      await enforceRateLimit(context, sharedLimit, actor.sessionId);
    }
    next();
  };
}
