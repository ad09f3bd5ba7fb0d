CREATE TABLE credential_requests (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  customer_ref_key TEXT NOT NULL, -- normalizeCustomerRef(customer ID or national ID)
  email TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'received'
    CHECK (status IN ('received', 'matched', 'emailed', 'rejected')),
  created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX credential_requests_by_ref ON credential_requests (customer_ref_key, created_at);
CREATE INDEX credential_requests_by_age ON credential_requests (created_at);
CREATE INDEX credential_requests_received ON credential_requests (id) WHERE status = 'received';

-- De-duplicates POST /contact. The message itself is in mail_outbox.
CREATE TABLE contact_messages (
  local_id TEXT PRIMARY KEY,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX contact_messages_by_age ON contact_messages (created_at);

CREATE TABLE mail_outbox (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL,
  payload TEXT NOT NULL, -- JSON input of the kind's template; never a password
  created_at INTEGER NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  next_attempt_at INTEGER NOT NULL,
  status TEXT NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'delivered', 'discarded')),
  completed_at INTEGER
) STRICT;

CREATE INDEX mail_outbox_queued ON mail_outbox (next_attempt_at) WHERE status = 'queued';
CREATE INDEX mail_outbox_completed ON mail_outbox (completed_at) WHERE completed_at IS NOT NULL;
