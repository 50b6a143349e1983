import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {mergeClasses} from '@styles/mergeClasses';
import {YARN_COLORS, type YarnColorName} from '@styles/sceneColors';

interface YarnColorPickerProps {
  /** A CSS hex color. */
  value: string;
  onChange: (color: string) => void;
}

export function YarnColorPicker({value, onChange}: YarnColorPickerProps): ReactElement {
  const {t} = useTranslation('player');
  return (
    <View role="radiogroup" aria-label={t('fabric.color')} className="flex-row justify-between">
      {(Object.keys(YARN_COLORS) as YarnColorName[]).map(name => (
        <Pressable
          key={name}
          role="radio"
          aria-label={t(`colors.${name}`)}
          aria-checked={YARN_COLORS[name] === value}
          onPress={() => onChange(YARN_COLORS[name])}
          className={mergeClasses(
            'h-11 w-11 rounded-full border-2 p-[3px] active:opacity-70',
            YARN_COLORS[name] === value ? 'border-accent' : 'border-transparent',
          )}>
          <View
            className="flex-1 rounded-full border border-shadow"
            style={{backgroundColor: YARN_COLORS[name]}}
          />
        </Pressable>
      ))}
    </View>
  );
}
