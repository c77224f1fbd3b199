import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useSettings } from '../../settings/useSettings';
import { getLayoutPair } from '../layouts/layouts';

/** Opens HUD if it is the default layout: only when the display first appears, so that Exit works. */
export function useOpenDefaultHud(): void {
  const isHudPending = useRef(getLayoutPair(useSettings().layoutId).portrait.isHud);
  useFocusEffect(
    useCallback(() => {
      if (isHudPending.current) router.navigate('/hud');
      isHudPending.current = false;
    }, []),
  );
}
