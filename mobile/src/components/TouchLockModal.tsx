import type { PropsWithChildren, ReactElement } from 'react';
import { Modal } from 'react-native';

function ignoreBackButton(): void {}

/** While mounted, takes Android's Back button and every touch outside `children`. */
export function TouchLockModal({ children }: PropsWithChildren): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Touch lock"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={ignoreBackButton}
    >
      {children}
    </Modal>
  );
}
