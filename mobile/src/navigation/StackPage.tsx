import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { createStylesHook } from '../theme/createStylesHook';
import { HeaderBar } from './HeaderBar';
import { navigateBack } from './navigateBack';

interface StackPageProps extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
  isSheet?: boolean;
}

/** The frame of a screen above the tabs: header, safe area and room for the keyboard. */
export function StackPage({
  title,
  actions,
  isSheet = false,
  children,
}: StackPageProps): ReactElement {
  const styles = useStyles();
  const backButton = isSheet ? (
    <IconButton icon="close" label="Close" onPress={navigateBack} />
  ) : (
    <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <HeaderBar title={title} leading={backButton} actions={actions} />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.page}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
