import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { LinkRow } from '../components/ListRow';
import { ScrollContent } from '../components/ScrollContent';
import { ThemedText } from '../components/ThemedText';
import { TouchTarget } from '../components/TouchTarget';
import { StackPage } from '../navigation/StackPage';
import { useSettings, useUpdateSettings } from '../settings/useSettings';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SPACING } from '../theme/tokens';
import { COLOR_PRESETS, findPreset } from './colorPresets';
import { SpeedSample } from './SpeedSample';

export function ColorsScreen(): ReactElement {
  const styles = useStyles();
  const updateSettings = useUpdateSettings();
  const selectedName = findPreset(useSettings())?.name;
  return (
    <StackPage title="Colours">
      <ScrollContent>
        <View role="radiogroup" aria-label="Colour presets" style={styles.grid}>
          {COLOR_PRESETS.map(({ name, ...pair }) => (
            <TouchTarget
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={name === selectedName}
              onPress={() => updateSettings(pair)}
              style={[styles.preset, name === selectedName && styles.selected]}
            >
              <SpeedSample {...pair} />
              <View style={styles.caption}>
                {name === selectedName && <Icon name="checkmark-circle" size={18} color="accent" />}
                <ThemedText variant="label" maxFontSizeMultiplier={1.5}>
                  {name}
                </ThemedText>
              </View>
            </TouchTarget>
          ))}
        </View>
        <LinkRow
          icon="color-fill-outline"
          label="Custom colours"
          caption="Your own text and background"
          value={selectedName ? undefined : 'In use'}
          onPress={() => router.navigate('/settings/colors/custom')}
        />
      </ScrollContent>
    </StackPage>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  preset: {
    width: '50%',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
