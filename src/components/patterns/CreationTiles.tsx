import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Grid from 'lucide-react-native/icons/grid-3x3';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useHasLargeText} from '@components/common/useHasLargeText';
import {useTheme} from '@providers/ThemeProvider';
import {mergeClasses} from '@styles/mergeClasses';

/** The two ways to add a pattern, with equal weight. */
export function CreationTiles({onDraw, onPaste}: {onDraw: () => void; onPaste: () => void}): ReactElement {
  const {t} = useTranslation('patterns');
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const tiles = [
    {label: t('draw'), Icon: Grid, onPress: onDraw},
    {label: t('paste'), Icon: ClipboardPaste, onPress: onPaste},
  ];
  return (
    <View
      className={mergeClasses('w-full max-w-2xl gap-3 self-center px-4 pt-4', !hasLargeText && 'flex-row')}>
      {tiles.map(({label, Icon, onPress}) => (
        <Pressable
          key={label}
          role="button"
          className={mergeClasses(
            'min-h-14 flex-row items-center gap-2 rounded-xl bg-tint100 pl-3.5 pr-2 py-2 active:opacity-60',
            !hasLargeText && 'flex-1',
          )}
          onPress={onPress}>
          <Icon size={22} color={colors.accent} />
          <AppText variant="label" weight="semibold" color="onTint" className="flex-1">
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
