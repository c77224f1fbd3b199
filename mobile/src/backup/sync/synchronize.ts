import { hasErrorCode } from '../api/apiError';
import { updateLastBackup } from './accountTable';
import { uploadDeviceBackup } from './deviceBackup';
import { pullChanges, resetFeed } from './feed';
import { queueUnconfirmedRecords } from './recordLinks';
import type { SyncContext } from './syncContext';
import { processQueue } from './transfers';

/** The pull after each push confirms that the server has kept what it acknowledged. */
async function exchangeChanges(context: SyncContext): Promise<void> {
  await pullChanges(context);
  await context.database.write((sql) => queueUnconfirmedRecords(sql, context.accountKey));
  while ((await processQueue(context)) > 0) await pullChanges(context);
}

async function synchronizeRecords(context: SyncContext): Promise<void> {
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_cursor')) throw error;
    await context.database.write((sql) => resetFeed(sql, context.accountKey));
    await exchangeChanges(context);
  }
}

/** Synchronises the records and the device backup. A failure of one does not stop the other. */
export async function synchronizeAccount(context: SyncContext): Promise<void> {
  const { database, services, accountKey } = context;
  const results = await Promise.allSettled([
    synchronizeRecords(context),
    uploadDeviceBackup(context),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  await database.write((sql) => updateLastBackup(sql, accountKey, services.clock.now()));
}
