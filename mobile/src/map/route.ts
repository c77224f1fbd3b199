import type { MapLine } from '../platform/mapView';
import type { TrackPoint } from '../tracking/trackPoint';
import { createVertices, splitIntoLines } from './routeVertices';
import { simplifyRoute } from './simplifyRoute';

/** Several for each dp of a phone's screen, and few enough to redraw while the map moves. */
export const MAX_ROUTE_VERTEX_COUNT = 2000;

export function buildRouteLines(points: TrackPoint[]): MapLine[] {
  return splitIntoLines(simplifyRoute(createVertices(points), MAX_ROUTE_VERTEX_COUNT));
}
