import {hash, randomBytes, randomInt} from 'node:crypto';

/** Omits 0, 1, I, L and O, which are easily misread. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 10;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(): string {
  return Array.from(
    {length: CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

/** For random tokens and codes. Passwords use Argon2id. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
