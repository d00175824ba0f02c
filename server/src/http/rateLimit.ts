import { createHash } from 'node:crypto';

import type { ErrorCode } from '@dinbahi/domain/api';
import type { RequestHandler } from 'express';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from './ApiError';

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
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      const message = `Rate limit ${limiter.keyPrefix} exceeded`;
      throw new RateLimitError('rate_limited', message, rejection.msBeforeNext);
    }
    throw rejection;
  }
}

/** Counts one request for `key` across all server processes, and throws a 429 past the limit. */
export function enforceRateLimit(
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
  return consumePoint(limiter, createHash('sha256').update(key).digest('base64url'));
}

/** Protects this process from a runaway client. It counts in memory, so it costs no query. */
export function limitSessionRequests(requestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({
    keyPrefix: 'session',
    points: requestsPerMinute,
    duration: 60,
  });

  return async (request, _response, next) => {
    await consumePoint(limiter, request.actor.sessionId);
    next();
  };
}
