import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import Timer from 'lucide-react-native/icons/timer';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';
import type {Panel} from './types';

export const PANELS: {panel: Panel; icon: LucideIcon}[] = [
  {panel: 'pattern', icon: Grid3x3},
  {panel: 'notes', icon: NotebookPen},
  {panel: 'reminders', icon: Bell},
  {panel: 'looks', icon: Palette},
  {panel: 'tools', icon: Timer},
];

interface PanelBarProps {
  hasNotes: boolean;
  onSelect: (panel: Panel) => void;
}

export const PanelBar = memo(function PanelBar({hasNotes, onSelect}: PanelBarProps): ReactElement {
  const {t} = useTranslation('projects');
  const {colors} = useTheme();
  return (
    <View className="flex-row justify-center border-t border-border bg-surface">
      {PANELS.map(({panel, icon: Icon}) => (
        <Pressable
          key={panel}
          role="button"
          onPress={() => onSelect(panel)}
          className="min-w-14 max-w-32 shrink grow items-center gap-1 pb-2 pt-2.5 active:bg-tint50">
          <View>
            <Icon size={22} color={colors.foreground} />
            {panel === 'notes' && hasNotes && (
              <View className="absolute -right-2 -top-1 h-2 w-2 rounded-full bg-accent" />
            )}
          </View>
          <AppText variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {t(`panels.${panel}`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
});
