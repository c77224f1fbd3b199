import type { MapLine } from '../platform/mapView';
import type { TrackPoint } from '../tracking/trackPoint';
import { downsampleRoute } from './downsampleRoute';
import { createVertices, splitIntoLines } from './routeVertices';
import { simplifyRoute } from './simplifyRoute';

/** Several for each dp of a phone's screen, and few enough to redraw while the map moves. */
export const MAX_ROUTE_VERTEX_COUNT = 2000;

/** Simplification costs several times as much per point as downsampling, so it gets only these. */
const CANDIDATE_COUNT = 2 * MAX_ROUTE_VERTEX_COUNT;

export function buildRouteLines(points: TrackPoint[]): MapLine[] {
  const vertices = createVertices(downsampleRoute(points, CANDIDATE_COUNT));
  return splitIntoLines(simplifyRoute(vertices, MAX_ROUTE_VERTEX_COUNT));
}
