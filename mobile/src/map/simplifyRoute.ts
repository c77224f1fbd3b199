import { RADIANS_PER_DEGREE } from '../tracking/geodesy';
import { splitIntoLines, type RouteVertex } from './routeVertices';

/** Aiming this far below the limit saves the last rounds, which would remove very few vertices. */
const EXTRA_CANDIDATE_FRACTION = 0.1;

/** Lengths are in degrees of latitude. `lonScale` converts degrees of longitude to them. */
function computeSquaredLength(from: RouteVertex, to: RouteVertex, lonScale: number): number {
  const x = (to.lon - from.lon) * lonScale;
  const y = to.lat - from.lat;
  return x * x + y * y;
}

/** The square of the distance by which the drawing changes if `vertex` is removed. */
function computeRemovalError(
  previous: RouteVertex,
  vertex: RouteVertex,
  next: RouteVertex,
  lonScale: number,
): number {
  // Between a solid and a dotted edge, the shorter one would change its style.
  if (vertex.isDotted !== next.isDotted) {
    return Math.min(
      computeSquaredLength(previous, vertex, lonScale),
      computeSquaredLength(vertex, next, lonScale),
    );
  }
  const x = (vertex.lon - previous.lon) * lonScale;
  const y = vertex.lat - previous.lat;
  const chordX = (next.lon - previous.lon) * lonScale;
  const chordY = next.lat - previous.lat;
  const squaredChord = chordX * chordX + chordY * chordY;
  const dotProduct = x * chordX + y * chordY;
  // At a U-turn, the nearest point of the chord is one of its ends.
  if (dotProduct <= 0) return x * x + y * y;
  if (dotProduct >= squaredChord) return computeSquaredLength(vertex, next, lonScale);
  const crossProduct = x * chordY - y * chordX;
  return (crossProduct * crossProduct) / squaredChord;
}

function computeRemovalErrors(vertices: RouteVertex[], lonScale: number): Float64Array {
  const errors = new Float64Array(vertices.length).fill(Infinity);
  let [previous, vertex] = vertices;
  for (let index = 1; index < vertices.length - 1; index += 1) {
    const next = vertices[index + 1];
    if (previous && vertex && next) {
      errors[index] = computeRemovalError(previous, vertex, next, lonScale);
    }
    previous = vertex;
    vertex = next;
  }
  return errors;
}

/** Returns `next` with the style of the longer of the two edges at `removed`. */
function mergeEdges(
  previous: RouteVertex,
  removed: RouteVertex,
  next: RouteVertex,
  lonScale: number,
): RouteVertex {
  if (removed.isDotted === next.isDotted) return next;
  const firstLength = computeSquaredLength(previous, removed, lonScale);
  const secondLength = computeSquaredLength(removed, next, lonScale);
  return firstLength > secondLength ? { ...next, isDotted: removed.isDotted } : next;
}

/**
 * Removes at least half of the `candidateCount` vertices with the smallest errors. It never removes
 * two neighbours, because an error holds only while both neighbours stay.
 */
function removeVertices(vertices: RouteVertex[], candidateCount: number): RouteVertex[] {
  const lonScale = Math.cos((vertices[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  const errors = computeRemovalErrors(vertices, lonScale);
  const maxError = errors.slice().sort()[Math.min(candidateCount, vertices.length - 2) - 1] ?? 0;

  const keptVertices: RouteVertex[] = [];
  for (let index = 0; index < vertices.length; index += 1) {
    const previous = vertices[index - 1];
    const vertex = vertices[index];
    const next = vertices[index + 1];
    if (previous && vertex && next && (errors[index] ?? Infinity) <= maxError) {
      keptVertices.push(mergeEdges(previous, vertex, next, lonScale));
      index += 1;
    } else if (vertex) {
      keptVertices.push(vertex);
    }
  }
  return keptVertices;
}

/** Positive if drawing `vertices` takes more than `maxCount`. Adjacent lines repeat a vertex. */
export function countExcessVertices(vertices: RouteVertex[], maxCount: number): number {
  if (vertices.length > maxCount) return vertices.length - maxCount;
  const lines = splitIntoLines(vertices);
  return lines.reduce((count, line) => count + line.coordinates.length, 0) - maxCount;
}

/**
 * Removes the least visible vertices until the route's lines hold at most `maxCount`. Each round
 * halves the excess whatever the shape, whereas Douglas-Peucker takes quadratic time on laps.
 */
export function simplifyRoute(vertices: RouteVertex[], maxCount: number): RouteVertex[] {
  const excessCount = countExcessVertices(vertices, maxCount);
  if (excessCount <= 0) return vertices;
  const candidateCount = excessCount + Math.floor(maxCount * EXTRA_CANDIDATE_FRACTION);
  return simplifyRoute(removeVertices(vertices, candidateCount), maxCount);
}
