import {type ReactElement, useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {useAppTheme} from '../context/AppThemeProvider';
import type {ColorName} from '../theme';

/** The `refreshControl` of a list. It spins after a pull, and not during background refetches. */
export const useRefreshControl = (
  refetch: () => PromiseLike<unknown>,
  spinnerColor: ColorName = 'primary',
): ReactElement<RefreshControlProps> => {
  const {colors} = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors[spinnerColor]}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};
