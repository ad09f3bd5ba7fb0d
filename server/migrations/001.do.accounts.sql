-- In every table, a column whose name ends in _at holds milliseconds since the Unix epoch.

CREATE TABLE customers (
  id INTEGER PRIMARY KEY,
  customer_ref TEXT NOT NULL, -- the operator's customer ID, as imported
  customer_ref_key TEXT NOT NULL UNIQUE, -- normalizeCustomerRef(customer_ref)
  national_id_key TEXT, -- normalizeCustomerRef(national ID)
  email TEXT NOT NULL,
  name TEXT,
  msisdn TEXT, -- digits only, with the country code
  status TEXT NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended'))
) STRICT;

CREATE INDEX customers_by_national_id ON customers (national_id_key)
  WHERE national_id_key IS NOT NULL;

-- Not unique: an import that moves a number between customers commits in several batches.
CREATE INDEX customers_by_msisdn ON customers (msisdn) WHERE msisdn IS NOT NULL;

CREATE TABLE accounts (
  id INTEGER PRIMARY KEY,
  customer_id INTEGER NOT NULL UNIQUE REFERENCES customers (id),
  username TEXT NOT NULL UNIQUE, -- normalizeUsername(username)
  radius_class TEXT NOT NULL UNIQUE DEFAULT (lower(hex(randomblob(16)))),
  password_hash TEXT, -- NULL until the first emailed password is used
  password_changed_at INTEGER NOT NULL,
  pending_password_hash TEXT,
  pending_password_expires_at INTEGER
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY, -- random, so that a restored database never reuses one
  account_id INTEGER NOT NULL REFERENCES accounts (id),
  refresh_token_hash TEXT NOT NULL UNIQUE,
  expires_at INTEGER NOT NULL,
  password_attempt_count INTEGER NOT NULL DEFAULT 0,
  password_attempted_at INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

CREATE INDEX sessions_by_account ON sessions (account_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);
