import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import { StackPage } from '../../navigation/StackPage';
import { useSettings, useUpdateSettings } from '../../settings/useSettings';
import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { LayoutPreview } from './LayoutPreview';
import { getLayoutPair, LAYOUT_PAIRS, type LayoutPair } from './layouts';

function LayoutOption({ pair }: { pair: LayoutPair }): ReactElement {
  const styles = useStyles();
  const updateSettings = useUpdateSettings();
  const isSelected = getLayoutPair(useSettings().layoutId) === pair;
  const { id, name, description } = pair.portrait;
  return (
    <TouchTarget
      role="radio"
      aria-label={`${name}: ${description}`}
      aria-checked={isSelected}
      onPress={() => updateSettings({ layoutId: id })}
      style={styles.option}
    >
      <View style={styles.heading}>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? 'accent' : 'outline'}
        />
        <View style={styles.text}>
          <ThemedText variant="subheading" color={isSelected ? 'accent' : 'text'}>
            {name}
          </ThemedText>
          <ThemedText variant="detail" color="secondaryText">
            {description}
          </ThemedText>
        </View>
      </View>
      <View style={styles.previews}>
        <LayoutPreview layout={pair.portrait} />
        <LayoutPreview layout={pair.landscape} />
      </View>
    </TouchTarget>
  );
}

export function LayoutsScreen(): ReactElement {
  return (
    <StackPage title="Layouts">
      <ScrollContent>
        <View>
          <ThemedText variant="detail" color="secondaryText">
            Choose the layout that Waymeter opens with. Each one turns with your phone.
          </ThemedText>
          <View role="radiogroup" aria-label="Default layout">
            {LAYOUT_PAIRS.map((pair) => (
              <LayoutOption key={pair.portrait.id} pair={pair} />
            ))}
          </View>
        </View>
      </ScrollContent>
    </StackPage>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    rowGap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  heading: {
    flexGrow: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
  previews: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginLeft: SPACING.xl + SPACING.md,
  },
}));
