import { exceedsUncertainty } from './fix';
import { computeDistanceM } from './geodesy';
import type { Sample } from './speed';

/** A line through selected samples, reduced to its length and its last vertex. */
export interface Polyline {
  readonly lengthM: number;
  readonly lastVertex: Sample;
}

/** The length that the polyline has if it ends at `sample`. */
export function computeLengthM(polyline: Polyline, sample: Sample): number {
  return polyline.lengthM + computeDistanceM(polyline.lastVertex, sample);
}

/** Appends `sample` if it is more than `spacing` uncertainties from the last vertex. */
export function extendPolyline(polyline: Polyline, sample: Sample, spacing: number): Polyline {
  return exceedsUncertainty(polyline.lastVertex, sample, spacing)
    ? { lengthM: computeLengthM(polyline, sample), lastVertex: sample }
    : polyline;
}
