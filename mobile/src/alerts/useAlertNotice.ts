import { formatLimitSpeed, type SpeedPreferences } from '../limits/limitFormat';
import { useRuntime } from '../runtime/useRuntime';
import { useVisibleStore } from '../runtime/useVisibleStore';
import { useSettings } from '../settings/useSettings';
import type { Evaluation } from './evaluation';

interface AlertNotice {
  level: 'caution' | 'alert';
  text: string;
}

const ALERT_PREFIXES = { top: 'Over top speed', over: 'Over', under: 'Under' };

function createAlertNotice(
  { alert, cautionSpeedMs }: Evaluation,
  preferences: SpeedPreferences,
): AlertNotice | null {
  if (alert) {
    const limitSpeed = formatLimitSpeed(alert.limitSpeedMs, preferences);
    return { level: 'alert', text: `${ALERT_PREFIXES[alert.kind]} ${limitSpeed}` };
  }
  if (cautionSpeedMs === null) return null;
  return { level: 'caution', text: `Near ${formatLimitSpeed(cautionSpeedMs, preferences)}` };
}

/** Names the limit that the speed breaches or approaches. */
export function useAlertNotice(): AlertNotice | null {
  const { alerts } = useRuntime();
  const settings = useSettings();
  return useVisibleStore(alerts.store, (evaluation) => createAlertNotice(evaluation, settings));
}
