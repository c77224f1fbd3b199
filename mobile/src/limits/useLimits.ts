import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAwaitWrite } from '../runtime/useAwaitWrite';
import { useRuntime } from '../runtime/useRuntime';
import type { SpeedLimit } from './speedLimit';

function getSortKey({ minMs, maxMs }: SpeedLimit): number {
  return maxMs ?? minMs ?? 0;
}

/** Returns the stored limits, slowest first. */
export function useLimits(): SpeedLimit[] {
  const limits = useStore(useRuntime().limits);
  return useMemo(() => [...limits].sort((a, b) => getSortKey(a) - getSortKey(b)), [limits]);
}

/** Returns a function that switches one limit on or off, or shows a toast if the write fails. */
export function useToggleLimit(): (id: string) => void {
  const { limits } = useRuntime();
  const awaitWrite = useAwaitWrite();
  return (id) => {
    const write = limits.update((current) =>
      current.map((limit) => (limit.id === id ? { ...limit, enabled: !limit.enabled } : limit)),
    );
    void awaitWrite(write);
  };
}
