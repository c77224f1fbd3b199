import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { ThemedSwitch } from '../components/ThemedSwitch';
import { ThemedText } from '../components/ThemedText';
import { TouchTarget } from '../components/TouchTarget';
import { useSettings } from '../settings/useSettings';
import { createStylesHook } from '../theme/createStylesHook';
import { SIZE, SPACING } from '../theme/tokens';
import { describeLimit, describeRange } from './limitFormat';
import type { SpeedLimit } from './speedLimit';
import { useToggleLimit } from './useLimits';

/** A limit in the list. The text opens its form, and the switch turns it on or off. */
export function LimitRow({ limit }: { limit: SpeedLimit }): ReactElement {
  const styles = useStyles();
  const settings = useSettings();
  const toggleLimit = useToggleLimit();
  const description = describeLimit(limit, settings);
  return (
    <View style={styles.row}>
      <TouchTarget
        aria-label={`Edit ${description}`}
        onPress={() =>
          router.navigate({ pathname: '/settings/limits/[id]', params: { id: limit.id } })
        }
        style={styles.editButton}
      >
        <Icon name="create-outline" size={20} color="secondaryText" />
        <View style={styles.text}>
          <ThemedText variant="subheading">{describeRange(limit, settings)}</ThemedText>
          {limit.label !== '' && (
            <ThemedText variant="detail" color="secondaryText">
              {limit.label}
            </ThemedText>
          )}
        </View>
      </TouchTarget>
      <ThemedSwitch
        label={description}
        isOn={limit.enabled}
        onChange={() => toggleLimit(limit.id)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: SIZE.row,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
}));
