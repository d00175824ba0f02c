/** `columns` are values that the `audit_entries` rows must have, such as `{ subjectStaffId }`. */
export async function listAuditEvents(server, columns) {
  const entries = await server.db
    .selectFrom('auditEntries')
    .select('event')
    .where((eb) => eb.and(columns))
    .orderBy('id')
    .execute();

  return entries.map(({ event }) => event);
}
