import { useCallback } from 'react';
import { useShowToast } from '../contexts/ToastContext';
import { describeError } from '../utils/error.utils';

/** The returned function reports a failed user action in a toast. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return useCallback(
    error => showToast({ message: describeError(error) }),
    [showToast],
  );
}
