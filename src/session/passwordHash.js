import {scryptAsync} from '@noble/hashes/scrypt.js';
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';

const SALT_BYTE_COUNT = 16;
// Hermes has no JIT compiler, so a server's cost would delay each unlock by many seconds.
const PASSWORD_COST = {N: 2 ** 12, r: 8, p: 1};
// No affordable cost protects a million possible PINs from a search. The keychain and the attempt limit do.
const PIN_COST = {N: 2 ** 6, r: 8, p: 1};
const YIELD_INTERVAL_MS = 30;

const computeDigest = async (secret, {salt, cost}) =>
  bytesToHex(
    await scryptAsync(secret, salt, {...cost, asyncTick: YIELD_INTERVAL_MS}),
  );

const createHash = async (secret, cost) => {
  const parameters = {salt: bytesToHex(randomBytes(SALT_BYTE_COUNT)), cost};
  return {...parameters, digest: await computeDigest(secret, parameters)};
};

export const createPasswordHash = password =>
  createHash(password, PASSWORD_COST);

export const createPinHash = pin => createHash(pin, PIN_COST);

export const matchesHash = async (secret, hash) =>
  (await computeDigest(secret, hash)) === hash.digest;
