import type { RequestHandler } from 'express';

import { ApiError } from '../../http/ApiError';
import { findActor, type AccessContext, type Actor } from './actor';

declare module 'express-serve-static-core' {
  interface Request {
    /** Set for every route except the public ones. */
    actor: Actor;
  }
}

export function authenticateRequests(context: AccessContext): RequestHandler {
  return async (request, _response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const actor = token && (await findActor(context, token));
    if (!actor) {
      throw new ApiError(401, 'unauthenticated', 'Bearer token is missing, unknown or revoked');
    }

    request.actor = actor;
    next();
  };
}
