import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LOOK_SWATCHES} from '@assets/looks/index';
import {SwatchOption} from '@components/common/SwatchOption';
import type {NeedleLook, YarnLook} from '@constants/looks';

export interface LookPickerProps<Look> {
  value: Look;
  onChange: (look: Look) => void;
}

interface SwatchPickerProps<Look> extends LookPickerProps<Look> {
  /** The group's accessible name. */
  label: string;
  looks: readonly Look[];
}

export function SwatchPicker<Look extends YarnLook | NeedleLook>({
  label,
  looks,
  value,
  onChange,
}: SwatchPickerProps<Look>): ReactElement {
  const {t} = useTranslation('looks');
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-1">
      {looks.map(look => (
        <SwatchOption
          key={look}
          label={t(look as YarnLook | NeedleLook)}
          isSelected={look === value}
          onPress={() => onChange(look)}
          className="flex-1">
          <Image source={LOOK_SWATCHES[look]} style={{aspectRatio: 4 / looks.length, borderRadius: 12}} />
        </SwatchOption>
      ))}
    </View>
  );
}
