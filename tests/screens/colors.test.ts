import { screen, within } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, restartApp, typeText } from '../support/renderApp';
import { renderWithLimits } from '../support/renderWithLimits';
import { createTestPhone } from '../support/testPhone';

async function openCustomColors() {
  const app = await renderApp(createTestPhone(), '/settings/colors');
  await pressButton(/Custom colours/);
  return app;
}

describe('presets', () => {
  it('are eight, with Midnight selected on a fresh install', async () => {
    await renderApp(createTestPhone(), '/settings/colors');

    expect(screen.getAllByRole('radio')).toHaveLength(8);
    expect(screen.getByRole('radio', { name: 'Midnight' })).toBeChecked();
  });

  it('are named in the Settings row', async () => {
    await renderApp(createTestPhone(), '/settings');

    await pressButton(/Colours/);
    await pressControl('radio', 'Ocean');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Colours/ })).toHaveTextContent(/Ocean/);
  });

  it('colour the display after a restart', async () => {
    const app = await renderApp(createTestPhone(), '/settings/colors');

    await pressControl('radio', 'Daylight');
    await restartApp(app);

    expect(screen.getByTestId('speed-display')).toHaveStyle({ backgroundColor: '#FFFFFF' });
  });
});

describe('custom colours', () => {
  it('can be chosen from swatches alone', async () => {
    const app = await openCustomColors();

    await pressControl('radio', 'Yellow');
    await pressControl('radio', 'Background');
    await pressControl('radio', 'Blue');
    await pressControl('radio', 'Darkest blue');
    await pressButton('Save');

    expect(app.settings.getState()).toMatchObject({ textColor: '#F3D720', bgColor: '#02142C' });
    expect(screen.getByText('In use')).toBeVisible();
  });

  it('are stored as six upper-case digits however they are typed', async () => {
    const app = await openCustomColors();

    await typeText('Text code', ' fe0 ');
    await pressButton('Save');

    expect(app.settings.getState().textColor).toBe('#FFEE00');
  });

  it('appear in the preview before they are saved', async () => {
    const app = await openCustomColors();

    await typeText('Text code', '#00FF00');

    expect(within(screen.getByLabelText('Preview')).getByText('48')).toHaveStyle({
      color: '#00FF00',
    });
    expect(app.settings.getState().textColor).toBe('#F2F7F6');
  });

  it.each([
    ['Text code', '#222', /hard to read/],
    ['Background code', '#A00', /red of a speed alert/],
    ['Background code', '#12', /Enter a colour code/],
  ])('refuse the %s %s', async (label, code, expectedMessage) => {
    const app = await openCustomColors();
    const storedSettings = app.settings.getState();

    await typeText(label, code);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(app.settings.getState()).toBe(storedSettings);
  });
});

it('shows the default colours instead of a stored red background', async () => {
  await renderWithLimits('/', [], { bgColor: '#C00000' });

  expect(screen.getByTestId('speed-display')).toHaveStyle({ backgroundColor: '#0A1416' });
});
