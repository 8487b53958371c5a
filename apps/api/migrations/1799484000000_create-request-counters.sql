-- Up Migration

-- The server's only state. A key holds a route, a window and at most a 24-bit client hash.
CREATE TABLE request_counters (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX request_counters_expires_at_index ON request_counters (expires_at);

-- Down Migration

DROP TABLE request_counters;
