import type { MapLine } from '../platform/mapView';
import type { Coordinate } from '../tracking/geodesy';
import type { SequencedPoint } from '../trips/track';
import { MAX_ROUTE_VERTEX_COUNT } from './route';
import { createVertices, splitIntoLines, type RouteVertex } from './routeVertices';
import { countExcessVertices, simplifyRoute } from './simplifyRoute';

/** The most vertices that one fix rebuilds. */
const MAX_TAIL_LENGTH = 50;
/** With a change of style and a crossing of longitude 180, one tail vertex draws as four. */
const MAX_BODY_VERTEX_COUNT = MAX_ROUTE_VERTEX_COUNT - 4 * MAX_TAIL_LENGTH;
/** Five minutes, which keep their detail because a following camera shows them close up. */
const DETAILED_VERTEX_COUNT = 300;
/** Leaves room for five more minutes before the next simplification. */
const SIMPLIFIED_VERTEX_COUNT = MAX_BODY_VERTEX_COUNT - 2 * DETAILED_VERTEX_COUNT;

/** A growing route: a body whose lines rarely change, then a short tail that each fix extends. */
export interface LiveRoute {
  start: Coordinate | null;
  lines: MapLine[];
  lastSequence: number;
  body: RouteVertex[];
  bodyLines: MapLine[];
  /** Starts with the last vertex of `body`. */
  tail: RouteVertex[];
}

export const EMPTY_LIVE_ROUTE: LiveRoute = {
  start: null,
  lines: [],
  lastSequence: -1,
  body: [],
  bodyLines: [],
  tail: [],
};

function limitBody(body: RouteVertex[]): RouteVertex[] {
  if (countExcessVertices(body, MAX_BODY_VERTEX_COUNT) <= 0) return body;
  return [
    ...simplifyRoute(body.slice(0, -DETAILED_VERTEX_COUNT), SIMPLIFIED_VERTEX_COUNT),
    ...simplifyRoute(body.slice(-DETAILED_VERTEX_COUNT), DETAILED_VERTEX_COUNT),
  ];
}

export function extendLiveRoute(route: LiveRoute, points: SequencedPoint[]): LiveRoute {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return route;

  let { body, bodyLines } = route;
  let tail = route.tail.concat(createVertices(points, route.tail.at(-1)));
  if (tail.length > MAX_TAIL_LENGTH) {
    body = limitBody(body.slice(0, -1).concat(tail));
    bodyLines = splitIntoLines(body);
    tail = body.slice(-1);
  }
  return {
    start: route.start ?? { lat: firstPoint.lat, lon: firstPoint.lon },
    lines: bodyLines.concat(splitIntoLines(tail)),
    lastSequence: lastPoint.sequence,
    body,
    bodyLines,
    tail,
  };
}
