import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';

export interface RefreshProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** A hook and not a component, because ScrollView clones the element to inject its own props. */
export function useRefreshControl({
  isRefreshing,
  onRefresh,
}: RefreshProps): ReactElement<RefreshControlProps> {
  const {colors} = useTheme();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={onRefresh}
    />
  );
}
