import { buildRouteLines } from '../map/route';
import type { MapLine } from '../platform/mapView';
import type { TrackPoint } from '../tracking/trackPoint';
import type { TripRepository } from '../trips/tripRepository';
import { buildSpeedSeries, type SpeedSeries } from './speedSeries';

/** A trip's points, with the reduced forms that the map and the chart draw. */
export interface TripTrack {
  points: TrackPoint[];
  routeLines: MapLine[];
  speedSeries: SpeedSeries;
}

export async function loadTripTrack(trips: TripRepository, tripId: string): Promise<TripTrack> {
  const points = await trips.listPoints(tripId);
  return { points, routeLines: buildRouteLines(points), speedSeries: buildSpeedSeries(points) };
}
