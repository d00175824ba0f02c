import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { generateSessionToken, hashSessionToken } from '../access/sessionToken';

interface NewSession {
  userId: string;
  scopeStaffId: string | null;
  createdAt: Date;
}

/** Returns the session's token. Only its hash is stored. */
export async function createSession(db: Database, session: NewSession): Promise<string> {
  const token = generateSessionToken();
  await db
    .insertInto('sessions')
    .values({ ...session, tokenHash: hashSessionToken(token) })
    .execute();
  return token;
}

export async function revokeSession(context: ServerContext, sessionId: string): Promise<void> {
  await context.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  context.realtime.disconnectSession(sessionId);
}
