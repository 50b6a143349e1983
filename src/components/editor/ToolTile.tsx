import type {ReactElement, ReactNode} from 'react';
import {Pressable, type PressableProps} from 'react-native';
import {AppText} from '@components/common/AppText';
import {mergeClasses} from '@styles/mergeClasses';

interface ToolTileProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  isSelected?: boolean;
  /** True in the side panel, where tiles form a grid. */
  isWrapped: boolean;
  /** The symbol above the label. */
  children: ReactNode;
}

export function ToolTile({
  label,
  isSelected,
  isWrapped,
  children,
  ...pressableProps
}: ToolTileProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      className={mergeClasses(
        'items-center gap-0.5 rounded-xl border-2 py-1 active:opacity-60',
        isWrapped ? 'w-1/3' : 'min-w-14 grow justify-center px-1',
        isSelected ? 'border-primary bg-tint50' : 'border-surface bg-surface',
        pressableProps.disabled && 'opacity-30',
      )}>
      {children}
      <AppText
        variant="caption"
        weight="semibold"
        color={isSelected ? 'foreground' : 'muted'}
        maxFontSizeMultiplier={1.3}
        className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
