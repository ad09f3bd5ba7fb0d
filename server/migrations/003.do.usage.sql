-- mac_address is "AA:BB:CC:DD:EE:FF", or '' when the access point reported none.

-- The primary key stores an account's sessions together, so that one page read finds most of them.
CREATE TABLE network_sessions (
  account_id INTEGER NOT NULL REFERENCES accounts (id),
  started_at INTEGER NOT NULL,
  session_key TEXT NOT NULL, -- hash of NAS, device and Acct-Session-Id
  mac_address TEXT NOT NULL,
  last_event_at INTEGER NOT NULL,
  bytes_down INTEGER NOT NULL, -- highest cumulative counter so far
  bytes_up INTEGER NOT NULL,
  is_stopped INTEGER NOT NULL,
  PRIMARY KEY (account_id, started_at, session_key)
) STRICT, WITHOUT ROWID;

CREATE INDEX network_sessions_by_age ON network_sessions (last_event_at);

CREATE TABLE daily_usage (
  account_id INTEGER NOT NULL REFERENCES accounts (id),
  date TEXT NOT NULL, -- YYYY-MM-DD in OPERATOR_TIME_ZONE
  mac_address TEXT NOT NULL,
  bytes_down INTEGER NOT NULL,
  bytes_up INTEGER NOT NULL,
  PRIMARY KEY (account_id, date, mac_address)
) STRICT, WITHOUT ROWID;

CREATE INDEX daily_usage_by_age ON daily_usage (date);

-- Only devices that the network has accepted at least once.
CREATE TABLE devices (
  account_id INTEGER NOT NULL REFERENCES accounts (id),
  mac_address TEXT NOT NULL,
  first_seen_at INTEGER NOT NULL,
  last_seen_at INTEGER NOT NULL,
  last_auth_at INTEGER NOT NULL,
  last_auth_result TEXT NOT NULL CHECK (last_auth_result IN ('accepted', 'rejected')),
  PRIMARY KEY (account_id, mac_address)
) STRICT, WITHOUT ROWID;

CREATE INDEX devices_by_age ON devices (last_seen_at);

CREATE TABLE mobile_usage (
  msisdn TEXT NOT NULL,
  month TEXT NOT NULL, -- YYYY-MM
  used_bytes INTEGER NOT NULL,
  allowance_bytes INTEGER,
  measured_at INTEGER NOT NULL,
  PRIMARY KEY (msisdn, month)
) STRICT, WITHOUT ROWID;

CREATE INDEX mobile_usage_by_age ON mobile_usage (month);
