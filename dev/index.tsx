import { createApp } from '@waymeter/mobile/src/createApp';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { createDeviceStore } from './fakes/deviceState';
import { createFakeMapView } from './fakes/FakeMapView';
import { createFakeServices } from './fakes/fakeServices';
import { createHostServices } from './hostServices';
import { downloadSavedFiles } from './simulator/browserDownloads';
import { startSimulator } from './simulator/simulator';
import { SimulatorFrame } from './simulator/SimulatorFrame';

// Hides inactive tabs in a browser, as is the default on a phone.
enableScreens();

const device = createDeviceStore({ locationAccess: 'undetermined', motionAccess: 'undetermined' });
const services = createFakeServices(device, createHostServices());
const simulator = startSimulator(device, services);
const App = createApp({ ...services, logError: console.warn }, createFakeMapView(device));

if (Platform.OS === 'web') downloadSavedFiles(device);

// Browser tests, and developers in the console, drive the simulator through this global.
Object.assign(globalThis, { simulator });

function DevelopmentApp(): ReactElement {
  return (
    <SimulatorFrame simulator={simulator}>
      <App />
    </SimulatorFrame>
  );
}

registerRootComponent(DevelopmentApp);
