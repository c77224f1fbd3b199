import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRuntime } from '../runtime/useRuntime';
import type { ApiOperation } from './api/apiClient';
import { describeError } from './errorText';

/** Reads from the signed-in account. Nothing stays cached for the next account to see. */
export function useServerQuery<Data>(
  name: string,
  operation: ApiOperation<Data>,
): UseQueryResult<Data> {
  const { callApi } = useRuntime().backup;
  return useQuery({ queryKey: ['backup', name], queryFn: () => callApi(operation), gcTime: 0 });
}

/** A mutation outside a form. Its failure is shown in a toast. */
export function useServerAction<Input = void>(
  action: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { toasts } = useRuntime();
  return useMutation({
    mutationFn: action,
    onError: (error) => toasts.showToast({ message: describeError(error) }),
  });
}
