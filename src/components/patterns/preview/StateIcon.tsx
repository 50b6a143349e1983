import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleSlash from 'lucide-react-native/icons/circle-slash-2';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import type {LineState} from '@chart/previewLines';
import {useTheme} from '@providers/ThemeProvider';
import {MARK_COLORS} from '@styles/markColors';

const ICONS = {
  understood: Check,
  remark: MessageSquare,
  question: CircleQuestionMark,
  notUnderstood: CircleSlash,
  problem: TriangleAlert,
};

export function StateIcon({state, size = 16}: {state: LineState; size?: number}): ReactElement {
  const {colors, scheme} = useTheme();
  const Icon = ICONS[state];
  const iconColors = {
    ...MARK_COLORS[scheme],
    remark: colors.muted,
    notUnderstood: colors.error,
    problem: colors.error,
  };
  return <Icon size={size} color={iconColors[state]} strokeWidth={2.25} />;
}
