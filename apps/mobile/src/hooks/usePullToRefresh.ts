import { useState } from 'react';
import { useShowError } from './useShowError';

interface RefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Returns RefreshControl props that spin for the user's pull only, not for background refetches. */
export function usePullToRefresh(
  refetch: () => Promise<{ error: unknown }>,
): RefreshProps {
  const showError = useShowError();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    const { error } = await refetch();
    setRefreshing(false);
    if (error) {
      showError(error);
    }
  }

  return { refreshing, onRefresh };
}
