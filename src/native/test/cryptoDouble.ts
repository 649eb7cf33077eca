import {randomBytes, randomUUID} from 'node:crypto';

export const cryptoDouble = {
  randomUUID,
  getRandomBytesAsync: async (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
};
