import type {ReactElement} from 'react';
import {Text, type TextStyle} from 'react-native';
import type {SpanState} from '@pattern/written/reading';
import {useTheme} from '@providers/ThemeProvider';
import {MARK_COLORS} from '@styles/markColors';

/** A span inside user text. Each state has its own type style, so that color is never the only cue. */
export function MarkedText({text, state}: {text: string; state: SpanState | null}): ReactElement {
  const {colors, scheme} = useTheme();
  const styles: Record<SpanState, TextStyle> = {
    understood: {},
    remark: {fontStyle: 'italic', color: colors.muted},
    question: {fontWeight: '700', backgroundColor: MARK_COLORS[scheme].questionHighlight},
    notUnderstood: {
      textDecorationLine: 'underline',
      textDecorationColor: colors.error,
      backgroundColor: colors.errorSurface,
    },
  };
  return <Text style={state && styles[state]}>{text}</Text>;
}
