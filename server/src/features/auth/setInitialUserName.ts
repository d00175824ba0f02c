import type { Database } from '../../db/database';

/** A user who signed in by e-mail has no name yet. A name that is already set stays. */
export async function setInitialUserName(
  db: Database,
  userId: string,
  name: string,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ name })
    .where('id', '=', userId)
    .where('name', '=', '')
    .execute();
}
