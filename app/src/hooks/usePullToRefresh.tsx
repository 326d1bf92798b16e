import { useState } from 'react';
import { RefreshControl } from 'react-native';

export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  async function pull() {
    setRefreshing(true);
    await refresh?.();
    setRefreshing(false);
  }

  return refresh && <RefreshControl refreshing={refreshing} onRefresh={pull} />;
}
