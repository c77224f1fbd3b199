import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressControl, runInApp } from './renderApp';

export const MAP_SIZE = { width: 400, height: 400 };
export const OFFLINE_BANNER = 'Map tiles unavailable offline';

/** Jest has no layout engine, so the map and the chart draw only after this event. */
export async function setLayout(label, size = MAP_SIZE) {
  await fireEvent(screen.getByLabelText(label), 'layout', { nativeEvent: { layout: size } });
  await runInApp();
}

export async function openMapTab() {
  await pressControl('tab', 'Map');
  await setLayout('Route map');
}

/** Counts the `M` or `L` commands of an SVG path: its separate strokes or its edges. */
export function countPathCommands(testId, command) {
  const { d } = screen.getByTestId(testId, { includeHiddenElements: true }).props;
  return d.split(command).length - 1;
}

export function getMarkerPosition(label) {
  const { left, top } = StyleSheet.flatten(screen.getByLabelText(label).parent.props.style);
  return { x: left, y: top };
}

/** Sends a gesture that begins, activates and then changes by the values of `event`. */
export function sendGesture(testId, event) {
  const origin = { translationX: 0, scale: 1 };
  return runInApp(() => fireGestureHandler(getByGestureTestId(testId), [origin, origin, event]));
}
