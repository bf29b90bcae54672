import { randomBytes } from 'node:crypto';

import { expect, test } from 'vitest';

import { readEnvironment } from './environment';

const environment = {
  DATABASE_URL: 'postgres://yonkoma@localhost/yonkoma',
  PUBLIC_URL: 'https://yonkoma.example/',
  ENCRYPTION_KEYS: randomBytes(32).toString('base64'),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'yonkoma@example.com',
  MEDIA_DIRECTORY: '/var/lib/yonkoma',
};

test('the required variables give an API and a worker on a media directory', () => {
  expect(readEnvironment(environment)).toMatchObject({
    role: 'both',
    storage: { directory: '/var/lib/yonkoma' },
    config: { publicUrl: 'https://yonkoma.example' },
  });
});

test.each(Object.keys(environment))('a missing %s is named', (name) => {
  expect(() => readEnvironment({ ...environment, [name]: '' })).toThrow(`${name}: must be set`);
});

test.each([
  ['short', randomBytes(16)],
  ['repetitive', Buffer.alloc(32, 'secret')],
])('a %s encryption key is refused', (_name, key) => {
  expect(() =>
    readEnvironment({ ...environment, ENCRYPTION_KEYS: key.toString('base64') }),
  ).toThrow('ENCRYPTION_KEYS: must be 32 random bytes');
});

test('a public URL without TLS is refused', () => {
  expect(() => readEnvironment({ ...environment, PUBLIC_URL: 'http://yonkoma.example' })).toThrow(
    'PUBLIC_URL',
  );
});

test("a network's address replaces only that network's default", () => {
  const { networks } = readEnvironment({ ...environment, LINE_API_URL: 'https://relay.example/' });
  expect(networks.serviceUrls).toMatchObject({
    line: 'https://relay.example',
    viber: 'https://chatapi.viber.com',
  });
});

test('a partly configured service names what it lacks', () => {
  expect(() => readEnvironment({ ...environment, TWITCH_CLIENT_ID: 'id' })).toThrow(
    'TWITCH_CLIENT_SECRET: must be set',
  );
});
