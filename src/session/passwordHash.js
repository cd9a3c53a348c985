import {scryptAsync} from '@noble/hashes/scrypt.js';
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';

const SALT_BYTE_COUNT = 16;
// Hermes has no JIT compiler, so a server's cost would delay each unlock by many seconds.
const SCRYPT_COST = {N: 2 ** 12, r: 8, p: 1};
const YIELD_INTERVAL_MS = 30;

const computeDigest = async (password, {salt, cost}) =>
  bytesToHex(
    await scryptAsync(password, salt, {...cost, asyncTick: YIELD_INTERVAL_MS}),
  );

export const createPasswordHash = async password => {
  const parameters = {
    salt: bytesToHex(randomBytes(SALT_BYTE_COUNT)),
    cost: SCRYPT_COST,
  };
  return {...parameters, digest: await computeDigest(password, parameters)};
};

export const matchesPasswordHash = async (password, passwordHash) =>
  (await computeDigest(password, passwordHash)) === passwordHash.digest;
