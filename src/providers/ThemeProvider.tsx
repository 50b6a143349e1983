import {NavigationBar} from 'expo-navigation-bar';
import {setBackgroundColorAsync} from 'expo-system-ui';
import {colorScheme, vars} from 'nativewind';
import {createContext, useEffect, useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {useColorScheme, View} from 'react-native';
import type {ColorScheme} from '@constants/appearance';
import type {Language} from '@constants/languages';
import {useAppSelector} from '@store/hooks';
import {selectLanguage} from '@store/settingsSlice';
import {PALETTES, type Palette} from '@styles/palettes';
import {getThemeColors, type ThemeColors} from '@styles/themeColors';
import {useRequiredContext} from './useRequiredContext';

export interface Theme {
  colors: ThemeColors;
  /** The tint's shades, which are the same in both schemes. For illustrations. */
  palette: Palette;
  scheme: ColorScheme;
  /** Selects the typeface. */
  language: Language;
}

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const paletteName = useAppSelector(state => state.settings.palette);
  const schemePreference = useAppSelector(state => state.settings.scheme);
  const language = useAppSelector(selectLanguage);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = schemePreference === 'system' ? systemScheme : schemePreference;
  const theme = useMemo<Theme>(
    () => ({colors: getThemeColors(paletteName, scheme), palette: PALETTES[paletteName], scheme, language}),
    [paletteName, scheme, language],
  );

  // Applies the preference to system surfaces: pickers and the share sheet.
  useEffect(() => colorScheme.set(schemePreference), [schemePreference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme.colors.page]);

  return (
    <ThemeContext.Provider value={theme}>
      {/* Android styles its navigation bar only when the activity is created. `style` is the buttons' colour. */}
      <NavigationBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeVariables>{children}</ThemeVariables>
    </ThemeContext.Provider>
  );
}

/** Defines the variables behind the colour classes. Each view root needs one: the app's and a Modal's. */
export function ThemeVariables({children}: PropsWithChildren): ReactElement {
  const {colors} = useTheme();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
