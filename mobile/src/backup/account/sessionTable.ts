import type { SqlConnection } from '../../platform/sqlConnection';
import { linkUnownedRecords } from '../sync/recordLinks';

export interface AccountIdentity {
  origin: string;
  accountId: string;
}

/** The latest sign-in. It is `expired` if the server, not the user, ended it. */
export interface Session extends AccountIdentity {
  accountKey: number;
  email: string;
  state: 'unverified' | 'active' | 'expired' | 'signedOut';
}

export function isSignedIn({ state }: Session): boolean {
  return state === 'active' || state === 'unverified';
}

export function selectSession(sql: SqlConnection): Promise<Session | null> {
  return sql.getFirstAsync<Session>(
    `SELECT account_key AS accountKey, origin, account_id AS accountId, email, state
     FROM backup_session JOIN backup_accounts ON key = account_key`,
    [],
  );
}

/** Replaces the session with an unverified one. A known account keeps its cursor and queue. */
export async function replaceSession(
  sql: SqlConnection,
  { origin, accountId }: AccountIdentity,
  email: string,
): Promise<void> {
  await sql.runAsync('INSERT OR IGNORE INTO backup_accounts (origin, account_id) VALUES (?, ?)', [
    origin,
    accountId,
  ]);
  await sql.runAsync('DELETE FROM backup_session', []);
  await sql.runAsync(
    `INSERT INTO backup_session (account_key, email, state)
     SELECT key, ?, 'unverified' FROM backup_accounts WHERE origin = ? AND account_id = ?`,
    [email, origin, accountId],
  );
}

export async function updateSessionState(
  sql: SqlConnection,
  state: Session['state'],
): Promise<void> {
  await sql.runAsync('UPDATE backup_session SET state = ?', [state]);
}

/** Records join an account only now, so that one with a mistyped email never owns any. */
export async function activateSession(sql: SqlConnection): Promise<void> {
  await updateSessionState(sql, 'active');
  const session = await selectSession(sql);
  if (session) await linkUnownedRecords(sql, session.accountKey);
}

/** Deletes the session's account with its links and queue. Trips and walks stay. */
export async function deleteSessionAccount(sql: SqlConnection): Promise<void> {
  await sql.runAsync(
    'DELETE FROM backup_accounts WHERE key = (SELECT account_key FROM backup_session)',
    [],
  );
}
