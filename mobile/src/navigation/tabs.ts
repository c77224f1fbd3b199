import type { IconName } from '../components/Icon';

export interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
}

export const TABS: readonly Tab[] = [
  { routeName: 'index', label: 'Speed', icon: 'speedometer-outline' },
  { routeName: 'map', label: 'Map', icon: 'map-outline' },
  { routeName: 'compass', label: 'Compass', icon: 'compass-outline' },
  { routeName: 'pedometer', label: 'Pedometer', icon: 'footsteps-outline' },
  { routeName: 'history', label: 'History', icon: 'time-outline' },
];
