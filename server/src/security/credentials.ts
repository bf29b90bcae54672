import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const KEY_ID_LENGTH = 8;

function getKeyId(key: Buffer): string {
  return hash('sha256', key, 'hex').slice(0, KEY_ID_LENGTH);
}

function getCurrentKey([currentKey]: Buffer[]): Buffer {
  if (!currentKey) throw new Error('encryptionKeys must hold at least one key');
  return currentKey;
}

/** How every value that the first key encrypts begins. */
export function getCurrentKeyPrefix(keys: Buffer[]): string {
  return `${getKeyId(getCurrentKey(keys))}.`;
}

/**
 * Encrypts a JSON value with the first key, as `keyId.nonce.ciphertext.tag`. `rowId` is
 * authenticated too, so a value that is copied to another row does not decrypt.
 */
export function encryptCredentials(keys: Buffer[], rowId: string, credentials: unknown): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, getCurrentKey(keys), nonce).setAAD(Buffer.from(rowId));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(credentials)), cipher.final()]);
  const parts = [nonce, ciphertext, cipher.getAuthTag()].map((part) => part.toString('base64url'));
  return getCurrentKeyPrefix(keys) + parts.join('.');
}

export function decryptCredentials(keys: Buffer[], rowId: string, encrypted: string): unknown {
  const [keyId, ...parts] = encrypted.split('.');
  const [nonce, ciphertext, tag] = parts.map((part) => Buffer.from(part, 'base64url'));
  const key = keys.find((candidate) => getKeyId(candidate) === keyId);
  if (!key) throw new Error(`encryptionKeys lacks the key of a stored value (keyId=${keyId})`);
  if (!nonce || !ciphertext || !tag) throw new Error(`stored value is malformed (rowId=${rowId})`);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
  decipher.setAAD(Buffer.from(rowId)).setAuthTag(tag);
  return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString());
}

export function canDecrypt(keys: Buffer[], encrypted: string): boolean {
  return keys.some((key) => encrypted.startsWith(`${getKeyId(key)}.`));
}
