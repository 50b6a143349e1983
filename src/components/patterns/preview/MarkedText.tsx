import type {ReactElement} from 'react';
import type {TextStyle} from 'react-native';
import {AppText, type AppTextProps} from '@components/common/AppText';
import type {SpanState} from '@pattern/written/reading';
import {useTheme} from '@providers/ThemeProvider';
import {MARK_COLORS} from '@styles/markColors';

interface MarkedTextProps extends Pick<AppTextProps, 'variant'> {
  text: string;
  state: SpanState | null;
}

/** A span of user text. Each state has its own type style, so that color is never the only cue. */
export function MarkedText({text, state, variant}: MarkedTextProps): ReactElement {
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
  return (
    <AppText isUserText variant={variant} style={state && styles[state]}>
      {text}
    </AppText>
  );
}
