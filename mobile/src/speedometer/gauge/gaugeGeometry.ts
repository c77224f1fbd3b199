import type { Size } from '../../units/size';

/** The dial is drawn in a box of these units. The origin is the centre of its circle. */
export const DIAL_SIZE: Size = { width: 100, height: 80 };
export const DIAL_RADIUS = DIAL_SIZE.width / 2;
export const DIAL_VIEW_BOX = `${-DIAL_RADIUS} ${-DIAL_RADIUS} ${DIAL_SIZE.width} ${DIAL_SIZE.height}`;

export const SWEEP_RAD = (250 * Math.PI) / 180;
export const TRACK = { radius: 45, width: 4.4 };

/** In dp. Inside a smaller dial, the digits could not be read at a glance. */
export const MIN_GAUGE_DIAMETER = 160;

export function fitGaugeDiameter({ width, height }: Size): number {
  return Math.min(width, (height * DIAL_SIZE.width) / DIAL_SIZE.height);
}

/** `fraction` runs from 0 at the start of the scale to 1 at its end. */
export function getDialPoint(fraction: number, radius: number): [x: number, y: number] {
  const angleRad = (fraction - 0.5) * SWEEP_RAD;
  return [radius * Math.sin(angleRad), -radius * Math.cos(angleRad)];
}

function formatDialPoint(fraction: number, radius: number): string {
  return getDialPoint(fraction, radius)
    .map((coordinate) => coordinate.toFixed(2))
    .join(' ');
}

export function createArcPath(startFraction: number, endFraction: number, radius: number): string {
  const largeArcFlag = (endFraction - startFraction) * SWEEP_RAD > Math.PI ? 1 : 0;
  const start = formatDialPoint(startFraction, radius);
  const end = formatDialPoint(endFraction, radius);
  return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}

export function createTicksPath(
  fractions: number[],
  innerRadius: number,
  outerRadius: number,
): string {
  return fractions
    .map(
      (fraction) =>
        `M${formatDialPoint(fraction, innerRadius)}L${formatDialPoint(fraction, outerRadius)}`,
    )
    .join('');
}
