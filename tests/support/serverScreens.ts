import { screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { pressButton, runInApp, typeText } from './renderApp';
import { waitUntilPassing } from './testBackend';

/** Lets the rendered app receive a real server's responses until `assertion` passes. */
export function waitInApp(assertion) {
  return waitUntilPassing(assertion, (delayMs) => runInApp(() => setTimeout(delayMs)));
}

export function waitForText(text) {
  return waitInApp(() => expect(screen.queryAllByText(text)).toHaveLength(1));
}

export async function submitForm(textByLabel, buttonName) {
  for (const [label, text] of Object.entries(textByLabel)) await typeText(label, text);
  await pressButton(buttonName);
}
