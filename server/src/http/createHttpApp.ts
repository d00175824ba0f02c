import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { sql } from 'kysely';

import type { ServerContext } from '../context';
import { authenticateRequests } from '../features/access/authenticateRequests';
import { createPrivacyRouter } from '../features/privacy/routes';
import { createAuthenticatedRouters, createPublicRouters } from '../features/routers';
import { ApiError } from './ApiError';
import { createErrorHandler } from './createErrorHandler';
import { limitSessionRequests } from './rateLimit';

const MAX_JSON_BODY_SIZE = '1mb';
const WEB_PATHS = ['/', '/index.html', '/favicon.ico', '/_expo/*path', '/assets/*path'];

const CSP_DIRECTIVES = {
  imgSrc: ["'self'", 'data:', 'blob:'],
  frameSrc: ["'self'", 'blob:'],
  // The web version also has to load over plain HTTP on a local network.
  upgradeInsecureRequests: null,
};

export interface HttpSettings {
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  sessionRequestsPerMinute: number;
  privacyContactEmail: string;
  /** The exported web version. In development Metro serves it instead. */
  webDirectory?: string;
}

export function createHttpApp(context: ServerContext, settings: HttpSettings): Express {
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);

  app.use(helmet({ contentSecurityPolicy: { directives: CSP_DIRECTIVES } }));
  // Any origin may call: the credential is a Bearer token, which a browser never adds by itself.
  app.use(cors({ exposedHeaders: ['Content-Disposition', 'Retry-After'], maxAge: 7200 }));
  app.use(compression());

  if (settings.webDirectory) {
    app.get(WEB_PATHS, express.static(settings.webDirectory));
  }
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.get('/health', async (_request, response) => {
    await sql`select 1`.execute(context.db);
    response.json({ status: 'ok' });
  });

  app.use(createPrivacyRouter(settings.privacyContactEmail));

  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createPublicRouters(context));
  app.use(
    authenticateRequests(context),
    limitSessionRequests(context, settings.sessionRequestsPerMinute),
  );
  app.use(createAuthenticatedRouters(context));

  app.use((request) => {
    throw new ApiError(404, 'not_found', `No route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));

  return app;
}
