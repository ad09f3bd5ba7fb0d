-- The change feed reads this table in revision order. Write with REPLACE INTO, which gives the row
-- the next revision. A removed access point stays as a tombstone, with is_deleted = 1.
CREATE TABLE access_points (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  address_text TEXT NOT NULL,
  likelihood TEXT NOT NULL CHECK (likelihood IN ('high', 'medium')),
  is_deleted INTEGER NOT NULL DEFAULT 0,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TRIGGER access_points_refuse_update BEFORE UPDATE ON access_points
BEGIN
  SELECT RAISE(ABORT, 'UPDATE keeps the old revision; use REPLACE INTO access_points');
END;

-- Every cursor contains the epoch, so a new epoch invalidates all of them.
CREATE TABLE access_point_feed (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  epoch TEXT NOT NULL DEFAULT (lower(hex(randomblob(8))))
) STRICT;

INSERT INTO access_point_feed (id) VALUES (1);

CREATE TABLE faq_items (
  id TEXT PRIMARY KEY,
  question TEXT NOT NULL,
  answer TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
