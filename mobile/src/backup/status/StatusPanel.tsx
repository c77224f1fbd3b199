import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ThemedText } from '../../components/ThemedText';
import { useRuntime } from '../../runtime/useRuntime';
import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { formatDateTime } from '../../units/timeFormat';
import type { SyncProgress } from '../sync/syncContext';
import { useBackupState } from '../useBackupState';
import { describeProblem, describeQueue, summarizeStatus } from './statusText';

function ProgressBar({ completedCount, totalCount }: SyncProgress): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Backup progress"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * completedCount) / totalCount}%` }]} />
    </View>
  );
}

export function StatusPanel(): ReactElement {
  const styles = useStyles();
  const { backup } = useRuntime();
  const state = useBackupState((backupState) => backupState);
  const { isSyncing, progress, lastBackupAt } = state;
  const { icon, title } = summarizeStatus(state);
  const queueText = progress ? null : describeQueue(state);
  const problem = describeProblem(state);

  return (
    <View style={styles.panel}>
      <View style={styles.summary}>
        <Icon name={icon} size={36} color={problem ? 'warning' : 'accent'} />
        <View style={styles.text}>
          <ThemedText variant="heading" role="heading">
            {title}
          </ThemedText>
          <ThemedText variant="detail" color="secondaryText">
            {lastBackupAt ? `Last backup: ${formatDateTime(lastBackupAt)}` : 'No backup yet'}
          </ThemedText>
          {queueText && (
            <ThemedText variant="detail" color="secondaryText">
              Waiting: {queueText}
            </ThemedText>
          )}
        </View>
      </View>
      {progress && <ProgressBar {...progress} />}
      {problem && <Notice tone="warning" message={problem} />}
      <Button
        label={problem ? 'Retry' : 'Back up now'}
        isBusy={isSyncing}
        onPress={backup.backUpNow}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { gap: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  track: { overflow: 'hidden', borderRadius: SPACING.xs, backgroundColor: colors.track },
  fill: { height: SPACING.sm, backgroundColor: colors.accent },
}));
