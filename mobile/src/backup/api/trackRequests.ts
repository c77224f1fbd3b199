import type { TrackPoint } from '../../tracking/trackPoint';
import type { Trip } from '../../trips/trip';
import { REQUEST_TIMEOUT_MS, type CallApi, type Schemas } from './apiClient';
import { ApiError } from './apiError';

/** A point is about 200 bytes, so this admits a connection of 100 kbit/s. */
const TIMEOUT_PER_POINT_MS = 16;

function getTrackTimeoutMs(pointCount: number): number {
  return REQUEST_TIMEOUT_MS + pointCount * TIMEOUT_PER_POINT_MS;
}

function createFormData({ track, ...fields }: Schemas['TripUpload']): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, String(value));
  formData.append('track', track, 'track.json');
  return formData;
}

export async function uploadTrip(
  callApi: CallApi,
  { id, state, ...fields }: Trip,
  points: TrackPoint[],
): Promise<void> {
  const track = new Blob([JSON.stringify(points)], { type: 'application/json' });
  await callApi(
    (client) =>
      client.PUT('/api/v1/trips/{tripId}', {
        params: { path: { tripId: id } },
        body: { ...fields, pointCount: points.length, track },
        bodySerializer: createFormData,
      }),
    getTrackTimeoutMs(points.length),
  );
}

export async function downloadTrack(
  callApi: CallApi,
  { id, pointCount }: Schemas['TripSummary'],
): Promise<TrackPoint[]> {
  const points = await callApi(
    (client) => client.GET('/api/v1/trips/{tripId}/track', { params: { path: { tripId: id } } }),
    getTrackTimeoutMs(pointCount),
  );
  if (points.length !== pointCount) {
    const message = `Trip ${id} has pointCount ${pointCount}, but ${points.length} points arrived`;
    throw new ApiError('unexpected_response', message);
  }
  return points;
}
