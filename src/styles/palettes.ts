import type {PaletteName} from '@constants/appearance';

export type Palette = Record<50 | 100 | 200 | 300 | 400 | 500 | 700 | 950, string>;

// prettier-ignore
export const PALETTES: Record<PaletteName, Palette> = {
  red:    {50: '#fff1f1', 100: '#ffe1e0', 200: '#ffc7c6', 300: '#ffa09e', 400: '#ff6b67', 500: '#fc3e39', 700: '#c51510', 950: '#490806'},
  blue:   {50: '#f3f6fb', 100: '#e3eaf6', 200: '#cedaef', 300: '#acc2e4', 400: '#85a2d5', 500: '#6885c9', 700: '#4859a7', 950: '#262b45'},
  yellow: {50: '#fefaec', 100: '#fbf0ca', 200: '#f7e090', 300: '#f3cb56', 400: '#f0b62f', 500: '#e99617', 700: '#ab5112', 950: '#421a06'},
  green:  {50: '#f5f8ed', 100: '#e9f0d7', 200: '#d5e3b3', 300: '#bad086', 400: '#98b755', 500: '#81a042', 700: '#4d6229', 950: '#1b240f'},
  purple: {50: '#faf5ff', 100: '#f2e9fe', 200: '#e8d6fe', 300: '#d6b6fc', 400: '#bd87f9', 500: '#a459f3', 700: '#7926ca', 950: '#380962'},
  slate:  {50: '#f3f5f7', 100: '#eceef1', 200: '#dcdee3', 300: '#c3c8d0', 400: '#8d95a4', 500: '#5f6778', 700: '#303a4b', 950: '#02050e'},
};
