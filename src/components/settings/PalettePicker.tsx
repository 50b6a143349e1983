import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import {PALETTE_NAMES, type PaletteName} from '@constants/appearance';
import {ARTWORK, getStitchRowPath} from '@styles/artwork';
import {PALETTES, type Palette} from '@styles/palettes';
import {SwatchOption} from '../common/SwatchOption';

const STRIPE_SHADES = [400, 400, 300, 100, 300, 400, 400] as const;
const STITCH_ROW_PATH = getStitchRowPath(12);

interface PalettePickerProps {
  value: PaletteName;
  onChange: (paletteName: PaletteName) => void;
}

export function PalettePicker({value, onChange}: PalettePickerProps): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <View role="radiogroup" aria-label={t('palette.label')} className="-mx-0.5 flex-row flex-wrap gap-y-2">
      {PALETTE_NAMES.map(name => (
        <SwatchOption
          key={name}
          label={t(`palette.${name}`)}
          isSelected={name === value}
          onPress={() => onChange(name)}
          className="w-[30%] grow px-0.5">
          <KnittedSwatch palette={PALETTES[name]} />
        </SwatchOption>
      ))}
    </View>
  );
}

function KnittedSwatch({palette}: {palette: Palette}): ReactElement {
  return (
    <View className="h-12 overflow-hidden rounded-xl" style={{backgroundColor: palette[500]}}>
      <Svg width="100%" height="100%" viewBox="0 17 240 64" preserveAspectRatio="xMidYMid slice">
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
    </View>
  );
}
