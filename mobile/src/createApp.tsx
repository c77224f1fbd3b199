import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';
import type { MapView } from './platform/mapView';
import type { Services } from './platform/services';
import { AppHostContext } from './runtime/AppHostContext';
import { createRuntimeLoader } from './runtime/runtime';

const routeContext = require.context('../app');

/** Returns the root component. Fixes are recorded from this call on, even if it never mounts. */
export function createApp(services: Services, mapView: MapView): ComponentType {
  const host = { loadRuntime: createRuntimeLoader(services), MapView: mapView };
  return function App() {
    return (
      <AppHostContext value={host}>
        <ExpoRoot context={routeContext} />
      </AppHostContext>
    );
  };
}
