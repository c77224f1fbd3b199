import { launchWithLimits } from './limits';
import { renderApp } from './renderApp';

/** Renders the app at `url` with stored `limits` and `settings`, as for `launchWithLimits`. */
export async function renderWithLimits(url, limits, settings = {}) {
  const { phone } = await launchWithLimits(limits, settings);
  return renderApp(phone, url);
}
