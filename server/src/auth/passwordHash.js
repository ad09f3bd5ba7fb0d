import { hash, verify } from "@node-rs/argon2";

// OWASP's recommended parameters. The library's default algorithm is Argon2id.
const ARGON2_OPTIONS = { memoryCost: 19456, timeCost: 2, parallelism: 1 };

/** @returns {Promise<string>} a PHC string that includes the salt and the parameters */
export function hashPassword(password) {
  return hash(password, ARGON2_OPTIONS);
}

/** @returns {Promise<boolean>} */
export function verifyPassword(passwordHash, password) {
  return verify(passwordHash, password);
}
