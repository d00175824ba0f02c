import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { Actor } from '../access';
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

/**
 * Ends the account's sessions except the actor's own. The owner has seen a shared code, so its
 * session ends only the other shared-code sessions of the same staff record.
 */
export async function revokeOtherSessions(context: ServerContext, actor: Actor): Promise<void> {
  const sessions = await context.db
    .deleteFrom('sessions')
    .where('userId', '=', actor.userId)
    .where('id', '<>', actor.sessionId)
    .$if(actor.scopeStaffId !== null, (query) =>
      query.where('scopeStaffId', '=', actor.scopeStaffId),
    )
    .returning('id')
    .execute();

  for (const { id } of sessions) {
    context.realtime.disconnectSession(id);
  }
}
