import { hasErrorCode, isRejection } from '../api/apiError';
import { uploadTrip } from '../api/trackRequests';
import {
  acknowledgeChange,
  recordFailure,
  selectNextChange,
  summarizeQueue,
  type PendingChange,
} from './changeQueue';
import type { SyncContext } from './syncContext';
import { restoreTrip } from './tripRestore';

// A record that is missing below was deleted a moment ago, and its deletion is queued.

async function transferTripChange(context: SyncContext, change: PendingChange): Promise<void> {
  const { trips, callApi } = context;
  const tripId = change.recordId;
  const params = { path: { tripId } };

  switch (change.operation) {
    case 'upload': {
      // The points are read first, so that a deletion between the reads cannot empty the track.
      const points = (await trips.listPoints(tripId)).map(({ sequence, ...point }) => point);
      const trip = await trips.getById(tripId);
      if (trip) await uploadTrip(callApi, trip, points);
      return;
    }
    case 'rename': {
      const trip = await trips.getById(tripId);
      if (!trip) return;
      const body = { name: trip.name };
      await callApi((client) => client.PATCH('/api/v1/trips/{tripId}', { params, body }));
      return;
    }
    case 'delete':
      await callApi((client) => client.DELETE('/api/v1/trips/{tripId}', { params }));
      return;
    case 'download':
      // The trip is complete already if a kill came just before the acknowledgement.
      if (await trips.getById(tripId)) return;
      await restoreTrip(context, JSON.parse(change.summaryJson));
  }
}

async function transferWalkChange(context: SyncContext, change: PendingChange): Promise<void> {
  const { walks, callApi } = context;
  const params = { path: { walkId: change.recordId } };
  if (change.operation === 'delete') {
    await callApi((client) => client.DELETE('/api/v1/walks/{walkId}', { params }));
    return;
  }
  const walk = await walks.getById(change.recordId);
  if (!walk) return;
  const { id, state, ...body } = walk;
  await callApi((client) => client.PUT('/api/v1/walks/{walkId}', { params, body }));
}

/** A rejection is stored with the change. Any other failure is rethrown. */
async function processChange(context: SyncContext, change: PendingChange): Promise<void> {
  const { database } = context;
  const transferChange = change.kind === 'trip' ? transferTripChange : transferWalkChange;
  try {
    await transferChange(context, change);
  } catch (error) {
    // If another device has deleted the record, the next pull brings its tombstone.
    if (!hasErrorCode(error, 'record_deleted')) {
      const rejectionCode = isRejection(error) ? error.code : null;
      await database.write((sql) => recordFailure(sql, change.revision, rejectionCode));
      if (rejectionCode === null) throw error;
      return;
    }
  }
  await database.write((sql) => acknowledgeChange(sql, change.revision));
}

/** Works through the queue, one record at a time. Resolves to the number of changes processed. */
export async function processQueue(context: SyncContext): Promise<number> {
  const { database, accountKey, updateStatus } = context;
  const summary = await database.read((sql) => summarizeQueue(sql, accountKey));
  const initialCount = summary.outgoingCount + summary.downloadCount;

  for (let completedCount = 0; ; completedCount += 1) {
    const change = await database.read((sql) => selectNextChange(sql, accountKey));
    if (!change) return completedCount;
    const isRestoring = change.operation === 'download';
    const totalCount = Math.max(initialCount, completedCount + 1);
    updateStatus({ progress: { isRestoring, completedCount, totalCount } });
    await processChange(context, change);
  }
}
