const CREATE_TABLES = `
  CREATE TABLE backup_accounts (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    origin TEXT NOT NULL,
    account_id TEXT NOT NULL,
    cursor TEXT,
    last_backup_at TEXT,
    UNIQUE (origin, account_id)
  );

  -- At most one row: the latest sign-in.
  CREATE TABLE backup_session (
    account_key INTEGER NOT NULL REFERENCES backup_accounts ON DELETE CASCADE,
    email TEXT NOT NULL,
    state TEXT NOT NULL
  );

  -- Links a trip or walk to an account. The row outlives the record, as its tombstone.
  CREATE TABLE record_links (
    account_key INTEGER NOT NULL REFERENCES backup_accounts ON DELETE CASCADE,
    record_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    is_deleted INTEGER NOT NULL DEFAULT 0,
    feed_state TEXT NOT NULL DEFAULT 'unconfirmed',
    PRIMARY KEY (account_key, record_id)
  ) WITHOUT ROWID;
  CREATE INDEX record_links_by_record ON record_links (record_id);
  CREATE INDEX record_links_by_feed_state ON record_links (account_key, feed_state, is_deleted);

  -- AUTOINCREMENT never reuses a revision, so an acknowledgement cannot clear a later change.
  CREATE TABLE pending_changes (
    revision INTEGER PRIMARY KEY AUTOINCREMENT,
    account_key INTEGER NOT NULL,
    record_id TEXT NOT NULL,
    operation TEXT NOT NULL,
    priority INTEGER AS (
      CASE operation WHEN 'delete' THEN 0 WHEN 'rename' THEN 1 WHEN 'upload' THEN 2 ELSE 3 END
    ),
    summary_json TEXT,
    failure_count INTEGER NOT NULL DEFAULT 0,
    rejection_code TEXT,
    UNIQUE (record_id, account_key, operation),
    FOREIGN KEY (account_key, record_id) REFERENCES record_links ON DELETE CASCADE
  );
  CREATE INDEX pending_changes_in_order
    ON pending_changes (account_key, rejection_code, failure_count, priority, revision DESC);
`;

const CREATE_RENAME_TRIGGER = `
  CREATE TRIGGER queue_trip_rename AFTER UPDATE OF name ON trips WHEN NEW.name <> OLD.name
  BEGIN
    DELETE FROM pending_changes WHERE record_id = NEW.id AND operation = 'rename';
    INSERT INTO pending_changes (account_key, record_id, operation)
      SELECT account_key, record_id, 'rename' FROM record_links
      WHERE record_id = NEW.id AND NOT is_deleted;
  END;
`;

function buildRecordTriggers(table: string, kind: string): string {
  // A restored record is linked before it is finished, so it is not uploaded again.
  const queueUpload = `
    WHEN NEW.state = 'finished' AND NOT EXISTS (SELECT 1 FROM record_links WHERE record_id = NEW.id)
    BEGIN
      INSERT INTO record_links (account_key, record_id, kind)
        SELECT account_key, NEW.id, '${kind}' FROM backup_session WHERE state = 'active';
      INSERT INTO pending_changes (account_key, record_id, operation)
        SELECT account_key, NEW.id, 'upload' FROM backup_session WHERE state = 'active';
    END`;

  return `
    CREATE TRIGGER queue_inserted_${kind} AFTER INSERT ON ${table} ${queueUpload};
    CREATE TRIGGER queue_finished_${kind} AFTER UPDATE OF state ON ${table} ${queueUpload};
    CREATE TRIGGER queue_${kind}_deletion AFTER DELETE ON ${table} WHEN OLD.state = 'finished'
    BEGIN
      DELETE FROM pending_changes WHERE record_id = OLD.id;
      UPDATE record_links SET is_deleted = 1, feed_state = 'unconfirmed' WHERE record_id = OLD.id;
      INSERT INTO pending_changes (account_key, record_id, operation)
        SELECT account_key, record_id, 'delete' FROM record_links WHERE record_id = OLD.id;
    END;
  `;
}

/** Part of the first migration. Its triggers queue each change in the transaction that makes it. */
export const CREATE_BACKUP_SCHEMA = [
  CREATE_TABLES,
  CREATE_RENAME_TRIGGER,
  buildRecordTriggers('trips', 'trip'),
  buildRecordTriggers('walks', 'walk'),
].join('');
