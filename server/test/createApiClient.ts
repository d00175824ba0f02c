import supertest from 'supertest';

/** Each method returns a supertest request. */
export function createApiClient(server: { url: string }, token?: string) {
  const agent = supertest.agent(server.url);
  if (token) {
    agent.set('Authorization', `Bearer ${token}`);
  }

  return {
    get: (path: string, query: object = {}) => agent.get(path).query(query),
    post: (path: string, body?: object) => agent.post(path).send(body),
    put: (path: string, body?: object) => agent.put(path).send(body),
    patch: (path: string, body?: object) => agent.patch(path).send(body),
    delete: (path: string, body?: object) => agent.delete(path).send(body),
  };
}
