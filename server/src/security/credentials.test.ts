import { expect, test } from 'vitest';

import { decryptCredentials, encryptCredentials } from './credentials';

const oldKey = Buffer.alloc(32, 1);
const newKey = Buffer.alloc(32, 2);
const credentials = { accessToken: 'secret-token' };

test('a value decrypts while its key is anywhere in the list', () => {
  const encrypted = encryptCredentials([oldKey], 'row', credentials);
  expect(decryptCredentials([newKey, oldKey], 'row', encrypted)).toEqual(credentials);
});

test('only the first key encrypts', () => {
  const encrypted = encryptCredentials([newKey, oldKey], 'row', credentials);
  expect(() => decryptCredentials([oldKey], 'row', encrypted)).toThrow('lacks the key');
});

test('a value that is copied to another row does not decrypt', () => {
  const encrypted = encryptCredentials([oldKey], 'row', credentials);
  expect(() => decryptCredentials([oldKey], 'other-row', encrypted)).toThrow(
    'unable to authenticate',
  );
});

test('equal credentials encrypt differently', () => {
  expect(encryptCredentials([oldKey], 'row', credentials)).not.toBe(
    encryptCredentials([oldKey], 'row', credentials),
  );
});
