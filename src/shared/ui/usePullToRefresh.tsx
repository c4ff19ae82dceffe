import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {usePalette} from '@/components/ui/theme';

/** A scroll view's `refreshControl`, which spins for a pull and not for background refetches. */
export function usePullToRefresh(onRefresh: (() => unknown) | undefined) {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async () => {
    setRefreshing(true);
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
