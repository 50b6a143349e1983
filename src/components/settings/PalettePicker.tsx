import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import {PALETTE_NAMES, type PaletteName} from '@constants/appearance';
import {ARTWORK, getStitchRowPath} from '@styles/artwork';
import {mergeClasses} from '@styles/mergeClasses';
import {PALETTES, type Palette} from '@styles/palettes';
import {AppText} from '../common/AppText';

const STRIPE_SHADES = [400, 400, 300, 100, 300, 400, 400] as const;
const STITCH_ROW_PATH = getStitchRowPath(12);

interface PalettePickerProps {
  value: PaletteName;
  onChange: (paletteName: PaletteName) => void;
}

export function PalettePicker({value, onChange}: PalettePickerProps): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <View role="radiogroup" aria-label={t('palette.label')} className="-mx-1 flex-row flex-wrap gap-y-2">
      {PALETTE_NAMES.map(name => {
        const isSelected = name === value;
        return (
          <Pressable
            key={name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(name)}
            className="w-1/3 gap-0.5 px-0.5 active:opacity-70">
            <View
              className={mergeClasses(
                'rounded-2xl border-2 p-0.5',
                isSelected ? 'border-accent' : 'border-surface',
              )}>
              <KnittedSwatch palette={PALETTES[name]} isSelected={isSelected} />
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'foreground' : 'muted'}
              maxFontSizeMultiplier={1.5}
              className="text-center">
              {t(`palette.${name}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

function KnittedSwatch({palette, isSelected}: {palette: Palette; isSelected: boolean}): ReactElement {
  return (
    <View
      className="h-12 items-center justify-center overflow-hidden rounded-xl"
      style={{backgroundColor: palette[500]}}>
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        viewBox="0 17 240 64"
        preserveAspectRatio="xMidYMid slice">
        {STRIPE_SHADES.map((shade, rowIndex) => (
          <Path
            key={rowIndex}
            d={STITCH_ROW_PATH}
            transform={`translate(0 ${rowIndex * ARTWORK.rowHeight})`}
            fill={palette[shade]}
            stroke={palette[500]}
            strokeWidth={0.8}
          />
        ))}
      </Svg>
      {isSelected && (
        <View className="rounded-xl p-1" style={{backgroundColor: palette[950]}}>
          <Check size={16} strokeWidth={3} color={palette[50]} />
        </View>
      )}
    </View>
  );
}
