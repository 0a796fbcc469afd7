import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { palette } from '@/constants/theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** Spins only for a refresh that the user pulled. Android's ScrollView passes the other props. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.secondary}
      colors={[palette.highlight]}
      progressBackgroundColor={palette.raised}
      {...controlProps}
    />
  );
}
