import {hash, verify} from '@node-rs/argon2';
import {chunk} from 'es-toolkit';
import {createHash, randomBytes, randomInt} from 'node:crypto';

/** Omits characters that are easily confused: 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B, U. */
const ALPHABET = 'ACDEFHJKMNPRTVWXY3479';
const GROUP_LENGTH = 5;
const SELECTOR_LENGTH = 5;
const PASS_SECRET_LENGTH = 10;
const ADMIN_PASSWORD_LENGTH = 20;
const ACCOUNT_CODE_LENGTH = 15;

export function generateCode(length: number): string {
  return Array.from({length}, () => ALPHABET[randomInt(ALPHABET.length)]).join(
    '',
  );
}

function generateGroupedCode(length: number): string {
  return chunk([...generateCode(length)], GROUP_LENGTH)
    .map(group => group.join(''))
    .join('-');
}

export function generatePassPassword(): string {
  return generateGroupedCode(SELECTOR_LENGTH + PASS_SECRET_LENGTH);
}

export function generateAdminPassword(): string {
  return generateGroupedCode(ADMIN_PASSWORD_LENGTH);
}

export function generateAccountCode(): string {
  return generateGroupedCode(ACCOUNT_CODE_LENGTH);
}

/** Codes and passwords ignore case, white space and dashes. */
export function normalizeSecret(secret: string): string {
  return secret.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
}

export function getPassSelector(password: string): string {
  return normalizeSecret(password).slice(0, SELECTOR_LENGTH);
}

/** Hashes with Argon2id. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizeSecret(password));
}

export function verifyPassword(
  passwordHash: string,
  password: string,
): Promise<boolean> {
  return verify(passwordHash, normalizeSecret(password));
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Hashes with SHA-256, which suffices for a value that is not guessable. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
