import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '../components/Logo';
import { SPACING } from '../theme/tokens';
import { useWindowLayout } from '../theme/useWindowLayout';
import { HeaderBar } from './HeaderBar';
import { SettingsButton } from './SettingsButton';

interface TabPageProps extends PropsWithChildren {
  title: string;
}

/** The frame of a tab. In landscape the rail replaces its header. */
export function TabPage({ title, children }: TabPageProps): ReactElement {
  const { isLandscape } = useWindowLayout();
  const logo = (
    <View style={styles.logo}>
      <Logo size={28} />
    </View>
  );
  return (
    <View style={styles.fill}>
      {!isLandscape && <HeaderBar title={title} leading={logo} actions={<SettingsButton />} />}
      <SafeAreaView edges={isLandscape ? ['top', 'right', 'bottom'] : []} style={styles.fill}>
        {children}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  logo: { paddingHorizontal: SPACING.md },
});
