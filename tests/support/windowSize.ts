import { Dimensions } from 'react-native';
import { runInApp } from './renderApp';

export const PORTRAIT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export function setWindow(window) {
  Dimensions.set({ window, screen: window });
}

export function rotateToLandscape() {
  return runInApp(() => setWindow({ ...PORTRAIT_WINDOW, width: 844, height: 390 }));
}
