import type {ReactElement} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import type {Language} from '@constants/languages';
import {useTheme} from '@providers/ThemeProvider';
import {getFontFamily, type FontWeight} from '@styles/fonts';
import {mergeClasses} from '@styles/mergeClasses';
import type {ColorToken} from '@styles/themeColors';

// Larger sizes grow less with the system text size, as the platforms' own styles do.
const VARIANTS = {
  caption: {className: 'text-xs', weight: 'regular', maxScale: 2},
  label: {className: 'text-sm', weight: 'regular', maxScale: 2},
  body: {className: 'text-base', weight: 'regular', maxScale: 2},
  title: {className: 'text-lg', weight: 'semibold', maxScale: 1.8},
  heading: {className: 'text-xl', weight: 'bold', maxScale: 1.7},
  number: {className: 'text-2xl', weight: 'bold', maxScale: 1.5},
} as const;

const SYSTEM_WEIGHTS = {regular: '400', semibold: '600', bold: '700'} as const;
const TABULAR_FIGURES: TextStyle = {fontVariant: ['tabular-nums']};

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  weight?: FontWeight;
  color?: ColorToken;
  /** Uses the system font, since the bundled fonts cover only the characters of the string tables. */
  isUserText?: boolean;
  isTabular?: boolean;
  /** The language of the text, when it is not the app's. */
  language?: Language;
}

export function AppText({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'foreground',
  isUserText = false,
  isTabular = variant === 'number',
  language,
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const font: TextStyle = isUserText
    ? {fontWeight: SYSTEM_WEIGHTS[weight]}
    : {fontFamily: getFontFamily(language ?? theme.language, weight), includeFontPadding: false};
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...textProps}
      className={mergeClasses(VARIANTS[variant].className, className)}
      style={[font, {color: theme.colors[color]}, isTabular && TABULAR_FIGURES, style]}
    />
  );
}
