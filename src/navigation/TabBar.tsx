import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, useWindowDimensions, View, type ViewProps} from 'react-native';
import {AppText} from '@components/common/AppText';
import {YarnIcon} from '@components/common/YarnIcon';
import {useTheme} from '@providers/ThemeProvider';
import {mergeClasses} from '@styles/mergeClasses';
import type {TabParamList} from './types';

/** In a window this short and wide, such as a phone in landscape, each label is beside its icon. */
const INLINE_LABELS = {maxHeight: 480, minWidth: 640};

// iOS has no trait for `tablist` or `tab`, and Android rejects `tabbar`.
const TAB_BAR_ROLE: ViewProps = Platform.OS === 'ios' ? {accessibilityRole: 'tabbar'} : {role: 'tablist'};

const TABS = {
  Learn: {Icon: GraduationCap, labelKey: 'tabs.learn'},
  Patterns: {Icon: Grid3x3, labelKey: 'tabs.patterns'},
  Projects: {Icon: YarnIcon, labelKey: 'tabs.projects'},
  Settings: {Icon: Settings, labelKey: 'tabs.settings'},
} as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const hasInlineLabels = height <= INLINE_LABELS.maxHeight && width >= INLINE_LABELS.minWidth;

  function selectTab({key, name}: {key: string; name: string}): void {
    const event = navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      {...TAB_BAR_ROLE}
      className="flex-row justify-center border-t border-border bg-surface"
      style={{paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right}}>
      {state.routes.map((route, index) => {
        const {Icon, labelKey} = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            className={mergeClasses(
              'max-w-40 flex-1 items-center active:opacity-60',
              hasInlineLabels ? 'min-h-11 flex-row justify-center gap-1.5' : 'gap-0.5 pb-1.5 pt-2',
            )}>
            <View
              className={mergeClasses(
                'h-8 items-center justify-center rounded-2xl',
                hasInlineLabels ? 'w-10' : 'w-14',
                isSelected ? 'bg-tint200' : 'bg-surface',
              )}>
              <Icon size={22} color={isSelected ? colors.onTint : colors.muted} />
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'foreground' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {t(labelKey)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
