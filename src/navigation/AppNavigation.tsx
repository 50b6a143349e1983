import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {useMemo, type ReactElement, type Ref} from 'react';
import {SheetProvider} from '@components/common/SheetProvider';
import {useWithdrawalSender} from '@hooks/gallery/useWithdrawalSender';
import {useTheme} from '@providers/ThemeProvider';
import {useAppDispatch} from '@store/hooks';
import {flushWrites} from '@store/persistenceActions';
import {RootStack} from './RootStack';
import type {RootStackParamList} from './types';

interface AppNavigationProps {
  ref?: Ref<NavigationContainerRef<RootStackParamList>>;
}

export function AppNavigation({ref}: AppNavigationProps): ReactElement {
  useWithdrawalSender();
  const dispatch = useAppDispatch();
  const {colors, scheme} = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.surface,
        text: colors.foreground,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colors, scheme],
  );

  return (
    // Leaving a screen saves its deferred changes.
    <NavigationContainer ref={ref} theme={navigationTheme} onStateChange={() => dispatch(flushWrites())}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SheetProvider>
        <RootStack />
      </SheetProvider>
    </NavigationContainer>
  );
}
