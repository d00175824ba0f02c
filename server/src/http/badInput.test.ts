import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../test';
import { buildRequest, createRouteFixture, sendRequest } from '../../test/routeFixture';
import { ROUTE_CASES } from '../../test/routeTable';
import { arbitraryValue, listBoundaryValues } from './test/badValues';

const SEED = 20260922;
const GENERATED_VALUES_PER_FIELD = 3;

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=part';
const MALFORMED_BODIES = [
  [JSON_TYPE, '{"id":'],
  [JSON_TYPE, '[]'],
  [JSON_TYPE, '{"__proto__":{"id":1},"constructor":1e999}'],
  [`${JSON_TYPE}; charset=unknown`, '{}'],
  ['text/plain', 'text'],
  ['multipart/form-data', 'no boundary'],
  [
    MULTIPART_TYPE,
    '--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
  ],
];

const server = await startTestServer({ sessionRequestsPerMinute: 1_000_000 });
const { callers, values, restoreRows } = await createRouteFixture(server);

/** Lists every nested value of `parent`, with the keys that lead to it. */
function listFields(parent, parentKeys) {
  if (typeof parent !== 'object') {
    return [];
  }
  return Object.entries(parent).flatMap(([key, value]) => {
    const keys = [...parentKeys, key];
    return [{ keys, value }, ...listFields(value, keys)];
  });
}

function replaceField(parent, [key, ...nestedKeys], value) {
  const copy = Array.isArray(parent) ? [...parent] : { ...parent };
  copy[key] = nestedKeys.length > 0 ? replaceField(parent[key], nestedKeys, value) : value;
  return copy;
}

async function expectNoServerError(request, description) {
  const { ok, status } = await request;
  // Restoring also resets the rate limits, which would otherwise refuse the later values unread.
  if (status === 429 || (ok && request.method !== 'GET')) {
    await restoreRows();
  }

  expect.soft(status, description).toBeLessThan(500);
}

for (const routeCase of ROUTE_CASES) {
  const { client } = callers[routeCase.allowed[0]];
  const validRequest = buildRequest(routeCase, values);
  const { body, file } = validRequest;
  const fields = ['params', 'query', 'body'].flatMap((part) =>
    listFields(validRequest[part], [part]),
  );

  async function checkField(keys, value) {
    const request = sendRequest(client, replaceField(validRequest, keys, value));
    await expectNoServerError(request, `${keys.join('.')}=${JSON.stringify(value)}`);
  }

  describe(`${routeCase.title} never answers 500`, () => {
    it('for three concurrent copies of a valid request', async () => {
      const responses = await Promise.all([1, 2, 3].map(() => sendRequest(client, validRequest)));
      await restoreRows();

      expect(Math.max(...responses.map(({ status }) => status))).toBeLessThan(500);
    });

    if (fields.length === 0) {
      return;
    }

    it('for a boundary value in any field', async () => {
      for (const { keys, value: validValue } of fields) {
        for (const value of listBoundaryValues(keys.at(-1), validValue)) {
          await checkField(keys, value);
        }
      }
    });

    it('for generated values of any type', async () => {
      const samples = fc.sample(arbitraryValue, {
        seed: SEED + ROUTE_CASES.indexOf(routeCase),
        numRuns: fields.length * GENERATED_VALUES_PER_FIELD,
      });

      for (const [index, value] of samples.entries()) {
        await checkField(fields[index % fields.length].keys, value);
      }
    });

    if (body) {
      it('for a malformed body', async () => {
        for (const [contentType, text] of MALFORMED_BODIES) {
          const request = sendRequest(client, { ...validRequest, body: text, file: undefined });
          await expectNoServerError(request.type(contentType), `${contentType} ${text}`);
        }
      });
    }

    if (file) {
      it('for an empty, truncated or binary file', async () => {
        const truncatedContent = file.content.subarray(0, file.content.length / 2);
        for (const content of [Buffer.alloc(0), truncatedContent, Buffer.from('PK\x03\x04\0')]) {
          await checkField(['file', 'content'], content);
        }
      });
    }
  });
}
