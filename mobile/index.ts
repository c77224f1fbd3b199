import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { ExpoMapView } from './src/platform/expo/ExpoMapView';
import { createExpoServices } from './src/platform/expo/expoServices';

registerRootComponent(createApp(createExpoServices(), ExpoMapView));
