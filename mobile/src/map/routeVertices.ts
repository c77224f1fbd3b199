import type { MapLine } from '../platform/mapView';
import type { Coordinate } from '../tracking/geodesy';
import { isEstimatedPoint, type TrackPoint } from '../tracking/trackPoint';
import { unwrapAngle, wrapAngle } from '../units/angle';

/** `lon` is continuous along the route, so it exceeds ±180 after a crossing of that meridian. */
export interface RouteVertex extends Coordinate {
  segmentIndex: number;
  /** Whether the edge that ends here spans a pause or a gap. */
  isDotted: boolean;
}

/** `lastVertex` is the end of the route that `points` continue. */
export function createVertices(points: TrackPoint[], lastVertex?: RouteVertex): RouteVertex[] {
  const vertices: RouteVertex[] = [];
  const [firstPoint] = points;
  if (!firstPoint) return vertices;

  let { lon, segmentIndex } = lastVertex ?? firstPoint;
  let isSegmentEstimated = isEstimatedPoint(firstPoint);
  for (const point of points) {
    const startsSegment = point.segmentIndex !== segmentIndex;
    if (startsSegment) isSegmentEstimated = isEstimatedPoint(point);
    segmentIndex = point.segmentIndex;
    lon = Math.abs(point.lon - lon) > 180 ? unwrapAngle(point.lon, lon) : point.lon;
    vertices.push({
      lat: point.lat,
      lon,
      segmentIndex,
      isDotted: startsSegment || isSegmentEstimated,
    });
  }
  return vertices;
}

/** Returns where an edge leaves the map at longitude ±180, or null if it does not. */
function findAntimeridianCrossing(from: Coordinate, to: Coordinate): Coordinate | null {
  if (Math.abs(to.lon - from.lon) <= 180) return null;
  const lon = Math.sign(from.lon) * 180;
  const fraction = (lon - from.lon) / (unwrapAngle(to.lon, from.lon) - from.lon);
  return { lat: from.lat + fraction * (to.lat - from.lat), lon };
}

/** Starts a new line wherever the style changes or the route crosses longitude 180. */
export function splitIntoLines(vertices: RouteVertex[]): MapLine[] {
  const lines: MapLine[] = [];
  let line: MapLine | undefined;
  let previous: Coordinate | undefined;
  for (const { lat, lon, isDotted } of vertices) {
    const coordinate = { lat, lon: wrapAngle(lon) };
    if (previous) {
      if (line?.isDotted !== isDotted) {
        line = { coordinates: [previous], isDotted };
        lines.push(line);
      }
      const crossing = findAntimeridianCrossing(previous, coordinate);
      if (crossing) {
        line.coordinates.push(crossing);
        line = { coordinates: [{ lat: crossing.lat, lon: -crossing.lon }], isDotted };
        lines.push(line);
      }
      line.coordinates.push(coordinate);
    }
    previous = coordinate;
  }
  return lines;
}
