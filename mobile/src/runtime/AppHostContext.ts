import { createContext, use } from 'react';
import type { MapView } from '../platform/mapView';
import type { RuntimeLoader } from './runtime';

/** What an entry file hands to the screens. */
interface AppHost {
  loadRuntime: RuntimeLoader;
  MapView: MapView;
}

export const AppHostContext = createContext<AppHost | null>(null);

export function useAppHost(): AppHost {
  const host = use(AppHostContext);
  if (!host) throw new Error('useAppHost was called outside AppHostContext');
  return host;
}
