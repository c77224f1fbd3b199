import { useState } from 'react';
import { useSettings } from '../../settings/useSettings';
import { getNextLayoutPair, getTabLayoutPair, type Layout } from './layouts';
import { useOrientation } from './useOrientation';

/** Starts at the default layout, and returns to it when it changes. Switching is not stored. */
export function useLayoutSwitcher(): { layout: Layout; switchLayout(): void } {
  const { layoutId: defaultLayoutId } = useSettings();
  const defaultSelection = { defaultLayoutId, pair: getTabLayoutPair(defaultLayoutId) };
  const [selection, setSelection] = useState(defaultSelection);
  if (selection.defaultLayoutId !== defaultLayoutId) setSelection(defaultSelection);
  return {
    layout: selection.pair[useOrientation()],
    switchLayout: () => setSelection({ defaultLayoutId, pair: getNextLayoutPair(selection.pair) }),
  };
}
