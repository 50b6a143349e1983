import type {ColorToken} from '@styles/themeColors';

export const BUTTON_TONES = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'tint200', foreground: 'onTint'},
  tool: {background: 'tint300', foreground: 'onTint'},
  soft: {background: 'tint100', foreground: 'onTint'},
  neutral: {background: 'border', foreground: 'foreground'},
  destructive: {background: 'error', foreground: 'onError'},
  overlay: {background: 'overlay', foreground: 'onOverlay'},
} as const satisfies Record<string, {background: ColorToken; foreground: ColorToken}>;

export type ButtonTone = keyof typeof BUTTON_TONES;
