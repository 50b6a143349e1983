import {Image} from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {LOOK_SWATCHES} from '@assets/looks/index';
import {AppText} from '@components/common/AppText';
import type {NeedleLook, YarnLook} from '@constants/looks';
import {useTheme} from '@providers/ThemeProvider';
import {mergeClasses} from '@styles/mergeClasses';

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
  const {colors} = useTheme();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-1">
      {looks.map(look => {
        const isSelected = look === value;
        return (
          <Pressable
            key={look}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(look)}
            className="flex-1 gap-1 active:opacity-70">
            <View
              className={mergeClasses(
                'rounded-2xl border-2 p-0.5',
                isSelected ? 'border-accent' : 'border-transparent',
              )}>
              <Image source={LOOK_SWATCHES[look]} style={{aspectRatio: 4 / looks.length, borderRadius: 12}} />
              {isSelected && (
                <View className="absolute bottom-1.5 right-1.5 h-5 w-5 items-center justify-center rounded-full bg-accent">
                  <Check size={13} strokeWidth={3.5} color={colors.surface} />
                </View>
              )}
            </View>
            <AppText
              variant="label"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'foreground' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-center">
              {t(look as YarnLook | NeedleLook)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
