import { isStatId, type StatId } from '../stats/statWidths';

export type Orientation = 'portrait' | 'landscape';

type Widget = 'speed' | 'gauge' | 'headingTape' | 'limits' | StatId;

export interface Layout {
  /** The same in both orientations, so that rotation keeps the layout. */
  id: string;
  orientation: Orientation;
  name: string;
  description: string;
  isHud: boolean;
  /** Stats are in order of importance: a small display omits the last ones. */
  widgets: Widget[];
  /** One row under the speed, two columns under it, or columns beside it. */
  statsPlacement: 'strip' | 'grid' | 'side';
}

type Arrangement = Pick<Layout, 'widgets' | 'statsPlacement'>;

/** One layout in both orientations. */
export type LayoutPair = Record<Orientation, Layout>;

function defineLayoutPair({
  portrait,
  landscape,
  ...identity
}: Pick<Layout, 'id' | 'name' | 'description'> & Record<Orientation, Arrangement>): LayoutPair {
  const isHud = identity.id === 'hud';
  return {
    portrait: { ...identity, ...portrait, isHud, orientation: 'portrait' },
    landscape: { ...identity, ...landscape, isHud, orientation: 'landscape' },
  };
}

const TRIP_STATS: StatId[] = ['distance', 'stopwatch', 'odometer'];

const DASHBOARD_WIDGETS: Widget[] = [
  'speed',
  'limits',
  ...TRIP_STATS,
  'averageSpeed',
  'maxSpeed',
  'movingSpeed',
  'movingTime',
  'clock',
];

const NAVIGATOR_WIDGETS: Widget[] = [
  'speed',
  'headingTape',
  'limits',
  'heading',
  'altitude',
  'latitude',
  'longitude',
  ...TRIP_STATS,
  'clock',
];

const GAUGE = defineLayoutPair({
  id: 'gauge',
  name: 'Gauge',
  description: 'A dial that marks your limits',
  portrait: { widgets: ['speed', 'gauge', 'limits', ...TRIP_STATS], statsPlacement: 'strip' },
  landscape: {
    widgets: ['speed', 'gauge', 'limits', ...TRIP_STATS, 'maxSpeed'],
    statsPlacement: 'side',
  },
});

export const LAYOUT_PAIRS: LayoutPair[] = [
  GAUGE,
  defineLayoutPair({
    id: 'digital',
    name: 'Digital',
    description: 'The largest digits',
    portrait: { widgets: ['speed', 'limits', ...TRIP_STATS], statsPlacement: 'strip' },
    landscape: { widgets: ['speed', 'limits', ...TRIP_STATS], statsPlacement: 'strip' },
  }),
  defineLayoutPair({
    id: 'dashboard',
    name: 'Dashboard',
    description: 'Averages, maximum and times',
    portrait: { widgets: DASHBOARD_WIDGETS, statsPlacement: 'grid' },
    landscape: { widgets: DASHBOARD_WIDGETS, statsPlacement: 'side' },
  }),
  defineLayoutPair({
    id: 'navigator',
    name: 'Navigator',
    description: 'Heading, altitude and position',
    portrait: { widgets: NAVIGATOR_WIDGETS, statsPlacement: 'grid' },
    landscape: { widgets: NAVIGATOR_WIDGETS, statsPlacement: 'side' },
  }),
  defineLayoutPair({
    id: 'hud',
    name: 'HUD',
    description: 'Reflects in the windscreen at night',
    portrait: { widgets: ['speed'], statsPlacement: 'strip' },
    landscape: { widgets: ['speed'], statsPlacement: 'strip' },
  }),
];

/** HUD has its own screen and button, so the switcher passes over it. */
const SWITCHER_PAIRS = LAYOUT_PAIRS.filter((pair) => !pair.portrait.isHud);

/** Returns Gauge for an unknown `layoutId`. */
export function getLayoutPair(layoutId: string): LayoutPair {
  return LAYOUT_PAIRS.find((pair) => pair.portrait.id === layoutId) ?? GAUGE;
}

/** Returns what the Speedometer tab shows for `layoutId`, which is Gauge beneath HUD. */
export function getTabLayoutPair(layoutId: string): LayoutPair {
  return SWITCHER_PAIRS.find((pair) => pair.portrait.id === layoutId) ?? GAUGE;
}

export function getNextLayoutPair(pair: LayoutPair): LayoutPair {
  return SWITCHER_PAIRS[SWITCHER_PAIRS.indexOf(pair) + 1] ?? GAUGE;
}

export function getStatIds(layout: Layout): StatId[] {
  return layout.widgets.filter(isStatId);
}
