import { hash, randomBytes } from "node:crypto";

/** Returns an unguessable, URL-safe string. */
export function generateToken(byteCount = 32) {
  return randomBytes(byteCount).toString("base64url");
}

/** For random tokens only: they need neither a salt nor a slow hash. */
export function hashToken(token) {
  return hash("sha256", token, "base64url");
}
