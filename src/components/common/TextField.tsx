import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import type {LucideIcon} from 'lucide-react-native';
import {useContext, useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {getTextLength} from '@constants/textLength';
import {useTheme} from '@providers/ThemeProvider';
import {mergeClasses} from '@styles/mergeClasses';
import {AppText} from './AppText';
import {IsWindowShownContext} from './Dialog';
import {IsInSheetContext} from './Sheet';
import {useAnnouncement} from './useAnnouncement';

// `maxLength` is excluded because it truncates pasted text and interrupts IME composition.
interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  /** Shows "3/60". The caller validates the length and passes `error`. */
  lengthLimit?: number;
  error?: string | null;
  hint?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  lengthLimit,
  error,
  hint,
  icon: Icon,
  trailing,
  autoFocus,
  className,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet avoids the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  const inputRef = useRef<TextInput>(null);
  const isWindowShown = useContext(IsWindowShownContext);
  useAnnouncement(error && `${label}: ${error}`);

  // The native autoFocus runs before Android lets a dialog's window take focus, so no keyboard would open.
  useEffect(() => {
    if (autoFocus && isWindowShown) inputRef.current?.focus();
  }, [autoFocus, isWindowShown]);

  return (
    <View className={mergeClasses('gap-1', className)}>
      {!isLabelHidden && (
        <View className="flex-row items-end justify-between gap-2 px-1">
          <AppText variant="label" weight="semibold" color="muted" className="shrink">
            {label}
          </AppText>
          {lengthLimit !== undefined && (
            <LengthCounter length={getTextLength(inputProps.value)} limit={lengthLimit} />
          )}
        </View>
      )}
      <View
        className={mergeClasses(
          'flex-row items-center rounded-xl border border-outline bg-surface',
          Icon && 'pl-3.5',
          // Not the accent, which in the default palette looks like the error colour.
          isFocused && 'border-foreground',
          error && 'border-error',
        )}>
        {Icon && <Icon size={20} color={colors.muted} />}
        <Input
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          selectionColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, {color: colors.foreground}, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error || hint ? (
        <AppText
          role={error ? 'alert' : undefined}

          variant="label"
          color={error ? 'error' : 'muted'}
          className="px-1">
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

function LengthCounter({length, limit}: {length: number; limit: number}): ReactElement {
  return (
    <AppText variant="caption" color={length > limit ? 'error' : 'muted'} isTabular>
      {`${length}/${limit}`}
    </AppText>
  );
}

// BottomSheetTextInput ignores className.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 14,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 120, paddingVertical: 12, textAlignVertical: 'top'},
});
