import { expect, test } from 'vitest';

import { createResponseError, UnreachableError } from '@/lib/api/errors';

test("an API error keeps the server's code and details", () => {
  const body = { code: 'invalid_request', message: 'name is too long', details: { limit: 200 } };
  expect(createResponseError(400, body)).toMatchObject(body);
});

test("a proxy's gateway error means that the API is unreachable", () => {
  expect(createResponseError(502, '<html>Bad Gateway</html>')).toBeInstanceOf(UnreachableError);
});

test('a 401 that is not from the API does not end the session', () => {
  expect(createResponseError(401, 'Proxy sign-in')).toMatchObject({ code: 'internal_error' });
});
