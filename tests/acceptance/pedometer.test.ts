import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, runInApp } from '../support/renderApp';
import { simulateWalk } from '../support/walking';

it('9: saves 1,000 steps at 70 kg and 0.75 m as a walk of 750 m and 35 kcal', async () => {
  const app = await renderApp();
  await pressControl('tab', 'Pedometer');

  await pressButton('Start');
  await runInApp(() => simulateWalk(app, { durationS: 500, stepsPerS: 2 }));
  await pressButton('Stop');

  expect(screen.getByLabelText('Distance: 750 m')).toBeVisible();
  expect(screen.getByLabelText('Calories: 35 kcal')).toBeVisible();
  await pressButton('Back');
  await pressControl('tab', 'History');
  await pressControl('radio', 'Walks');
  expect(screen.getByRole('button', { name: /^1,000 steps/ })).toHaveTextContent(/750 m/);
});
