import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { TouchTarget } from '../components/TouchTarget';
import { createStylesHook } from '../theme/createStylesHook';
import { SIZE, SPACING } from '../theme/tokens';
import { useWindowLayout } from '../theme/useWindowLayout';
import { SettingsButton } from './SettingsButton';
import { TABS, type Tab } from './tabs';

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  hasLabel: boolean;
  onPress(): void;
}

function TabButton({ tab, isSelected, hasLabel, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <TouchTarget
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={tab.icon} size={22} color={color} />
      {hasLabel && (
        <ThemedText
          variant="caption"
          color={color}
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {tab.label}
        </ThemedText>
      )}
      <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
    </TouchTarget>
  );
}

/** Bottom tabs in portrait; in landscape, a narrow rail that also holds Settings. */
export function TabBar({ state, navigateToTab }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isLandscape } = useWindowLayout();
  const tabButtons = state.routes.map((route, index) => {
    const tab = TABS.find(({ routeName }) => routeName === route.name);
    return (
      tab && (
        <TabButton
          key={route.name}
          tab={tab}
          isSelected={index === state.index}
          hasLabel={!isLandscape}
          onPress={() => navigateToTab(route.key)}
        />
      )
    );
  });

  return isLandscape ? (
    <SafeAreaView edges={['top', 'left', 'bottom']} style={styles.rail}>
      <View role="tablist" style={styles.railTabs}>
        {tabButtons}
      </View>
      <SettingsButton />
    </SafeAreaView>
  ) : (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <View role="tablist" style={styles.barTabs}>
        {tabButtons}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  barTabs: { flexDirection: 'row', height: SIZE.tabBar },
  rail: { borderRightWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  railTabs: { flex: 1, width: SIZE.rail },
  tab: { flexGrow: 1, gap: SPACING.xs, paddingTop: SPACING.xs },
  label: { fontWeight: '600' },
  underline: { width: 36, height: 3, borderRadius: 2 },
  selectedUnderline: { backgroundColor: colors.accent },
}));
