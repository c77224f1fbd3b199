import { exceedsUncertainty, type NormalizedFix } from './fix';
import { computeDistanceM } from './geodesy';

/** A line through selected fixes, reduced to its length and its last vertex. */
export interface Polyline {
  readonly lengthM: number;
  readonly lastVertex: NormalizedFix;
}

/** The length that the polyline has if it ends at `fix`. */
export function computeLengthM(polyline: Polyline, fix: NormalizedFix): number {
  return polyline.lengthM + computeDistanceM(polyline.lastVertex, fix);
}

/** Appends `fix` if it is more than `spacing` uncertainties from the last vertex. */
export function extendPolyline(polyline: Polyline, fix: NormalizedFix, spacing: number): Polyline {
  return exceedsUncertainty(polyline.lastVertex, fix, spacing)
    ? { lengthM: computeLengthM(polyline, fix), lastVertex: fix }
    : polyline;
}
