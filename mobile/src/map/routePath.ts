import type { MapCamera, MapLine } from '../platform/mapView';
import type { Size } from '../units/size';
import { createProjection, type ScreenPoint } from './camera';

/** Wider than the route, so that the end of a clipped edge is not visible. */
const CLIP_MARGIN_DP = 8;

type Range = [start: number, end: number];

/** The fractions of an edge at which it enters and leaves the map on one axis. */
function computeVisibleRange(from: number, to: number, mapLength: number): Range {
  const atMin = (-CLIP_MARGIN_DP - from) / (to - from);
  const atMax = (mapLength + CLIP_MARGIN_DP - from) / (to - from);
  return atMin < atMax ? [atMin, atMax] : [atMax, atMin];
}

function formatEdgePoint(from: ScreenPoint, to: ScreenPoint, fraction: number): string {
  const x = from.x + fraction * (to.x - from.x);
  const y = from.y + fraction * (to.y - from.y);
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

function buildClippedPath(points: ScreenPoint[], size: Size, worldWidth: number): string {
  let path = '';
  let isConnected = false;
  points.forEach((to, index) => {
    const from = points[index - 1];
    if (!from) return;
    const [startX, endX] = computeVisibleRange(from.x, to.x, size.width);
    const [startY, endY] = computeVisibleRange(from.y, to.y, size.height);
    const start = Math.max(0, startX, startY);
    const end = Math.min(1, endX, endY);
    // An edge on the far side of the Earth can project onto both ends of the world.
    const isVisible = start <= end && Math.abs(to.x - from.x) <= worldWidth / 2;
    if (isVisible && !isConnected) path += `M${formatEdgePoint(from, to, start)}`;
    if (isVisible) path += `L${formatEdgePoint(from, to, end)}`;
    isConnected = isVisible && end === 1;
  });
  return path;
}

/**
 * Returns the SVG path of the visible parts of `lines`. Unclipped, a long gap seen close up would
 * make the renderer lay out millions of dots.
 */
export function buildRoutePath(lines: MapLine[], camera: MapCamera, size: Size): string {
  const project = createProjection(camera, size);
  const worldWidth = (size.width * 360) / camera.lonSpanDeg;
  return lines
    .map((line) => buildClippedPath(line.coordinates.map(project), size, worldWidth))
    .join('');
}
