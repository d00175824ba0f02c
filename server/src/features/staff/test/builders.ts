export const NEW_STAFF = { name: 'Pooja Verma', payType: 'monthly', ratePaise: 18_000_00 };

/** Adds a record through the API, and returns the response body. */
export async function addStaff(supervisor, fields = {}) {
  const { body } = await supervisor.client
    .post(`/outlets/${supervisor.outletId}/staff`, { ...NEW_STAFF, ...fields })
    .expect(201);
  return body;
}
