import {useState} from 'react';
import {RefreshControl} from 'react-native';

import type {ResourceState} from '@infra/resourceState';
import {useTheme} from '@theme/theme';

/** Spins only for the user's own pull; background fetches show in the top bar. */
export function useRefreshControl({refresh}: ResourceState<unknown>) {
  const {colors} = useTheme();
  const [isPulled, setIsPulled] = useState(false);

  function handleRefresh() {
    setIsPulled(true);
    void refresh().then(() => setIsPulled(false));
  }

  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={handleRefresh}
      tintColor={colors.blue}
      colors={[colors.blue]}
      progressBackgroundColor={colors.card}
    />
  );
}
