import type {ReactElement, ReactNode} from 'react';
import {Pressable, View, type PressableProps} from 'react-native';
import {mergeClasses} from '@styles/mergeClasses';
import {AppText} from './AppText';
import {Card} from './Card';
import {useHasLargeText} from './useHasLargeText';

/** At a larger scale, an 11-letter word in a wide system font overflows the card of a 320 dp screen. */
const MAX_TITLE_SCALE = 1.6;

interface ListCardProps extends Omit<PressableProps, 'children' | 'style' | 'className'> {
  /** Text that the user typed. */
  title: string;
  caption?: string;
  /** The bold number at the trailing edge. */
  value?: string;
  /** From 0 to 1. Fills the background from the left; 1 marks the card as complete. */
  progress?: number;
  /** A picture, omitted at large text sizes. */
  leading?: ReactNode;
  /** A separate control, such as a menu button, outside the card's own touch target. */
  trailing?: ReactNode;
  /** Extra content below the title. */
  children?: ReactNode;
}

export function ListCard({
  title,
  caption,
  value,
  progress = 0,
  leading,
  trailing,
  children,
  ...pressableProps
}: ListCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isComplete = progress >= 1;
  const textColor = isComplete ? 'onPrimary' : 'foreground';
  const valueText = value ? (
    <AppText variant="number" color={textColor}>
      {value}
    </AppText>
  ) : null;
  return (
    <Card className="flex-row items-center p-0">
      <View
        className={mergeClasses('absolute bottom-0 left-0 top-0', isComplete ? 'bg-primary' : 'bg-tint200')}
        style={{width: `${Math.min(progress, 1) * 100}%`}}
      />
      <Pressable
        role="button"
        {...pressableProps}
        className={mergeClasses(
          'flex-1 flex-row items-center gap-3 p-4 active:opacity-60',
          trailing ? 'pr-0' : null,
        )}>
        {!hasLargeText && leading}
        <View className="flex-1 gap-0.5">
          {caption ? (
            <AppText variant="caption" color={isComplete ? 'onPrimary' : 'muted'}>
              {caption}
            </AppText>
          ) : null}
          <AppText
            variant="title"
            color={textColor}
            isUserText
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            className="leading-6">
            {title}
          </AppText>
          {children}
          {hasLargeText && valueText}
        </View>
        {!hasLargeText && valueText}
      </Pressable>
      {trailing}
    </Card>
  );
}
