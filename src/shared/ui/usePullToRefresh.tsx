import {onlineManager} from '@tanstack/react-query';
import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {usePalette} from '@/components/ui/theme';

/** A scroll view's `refreshControl`, which spins for a pull and not for background refetches. */
export function usePullToRefresh(onRefresh: (() => unknown) | undefined) {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async () => {
    // Offline, a refetch waits for the connection, and the spinner would wait with it.
    setRefreshing(onlineManager.isOnline());
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={palette.action}
      colors={[palette.action]}
      progressBackgroundColor={palette.card}
    />
  );
}
