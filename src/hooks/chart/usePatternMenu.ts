import {randomUUID} from 'expo-crypto';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_PATTERN_NAME_LENGTH} from '@chart/limits';
import type {MenuAction} from '@components/common/ActionMenu';
import {useToast} from '@components/common/ToastProvider';
import {YarnIcon} from '@components/common/YarnIcon';
import type {PatternMenuProps} from '@components/patterns/PatternMenu';
import {useStartProject} from '@hooks/useStartProject';
import type {Pattern} from '@storage/patternsCollection';
import {formatCopyName} from '@i18n/formatCopyName';
import {useTheme} from '@providers/ThemeProvider';
import {useAppDispatch} from '@store/hooks';
import {getPatternGrid, patternCreated, patternRenamed} from '@store/patternsSlice';
import {useSharePattern} from './useSharePattern';

interface PatternMenuModel {
  openMenu: (pattern: Pattern, screenAction: MenuAction) => void;
  menuProps: PatternMenuProps;
}

/** The actions that the list and the editor both offer. Each screen appends one of its own. */
export function usePatternMenu(): PatternMenuModel {
  const {t} = useTranslation(['patterns', 'common']);
  const {language} = useTheme();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const sharePattern = useSharePattern();
  const startProject = useStartProject();
  const [view, setView] = useState<PatternMenuProps['view']>(null);
  // Kept after closing, so that the sheet keeps its content while it slides away.
  const [target, setTarget] = useState<{pattern: Pattern; screenAction: MenuAction}>();

  function duplicatePattern(pattern: Pattern): void {
    dispatch(
      patternCreated({
        id: randomUUID(),
        name: formatCopyName(pattern.name, language, MAX_PATTERN_NAME_LENGTH),
        grid: getPatternGrid(pattern),
        sourceLessonId: pattern.sourceLessonId,
      }),
    );
    showToast(t('duplicated'), 'success');
  }

  function listActions(pattern: Pattern): MenuAction[] {
    return [
      {
        label: t('common:startProject'),
        icon: YarnIcon,
        onPress: () => startProject({patternId: pattern.id, name: pattern.name}),
      },
      {label: t('sharePdf'), icon: Share, onPress: () => sharePattern(pattern)},
      {label: t('common:rename'), icon: Pencil, onPress: () => setView('rename')},
      {label: t('common:duplicate'), icon: Copy, onPress: () => duplicatePattern(pattern)},
    ];
  }

  return {
    openMenu(pattern, screenAction) {
      setTarget({pattern, screenAction});
      setView('actions');
    },
    menuProps: {
      view,
      name: target?.pattern.name ?? '',
      actions: target ? [...listActions(target.pattern), target.screenAction] : [],
      onRename: name => target && dispatch(patternRenamed(target.pattern.id, name)),
      onClose: () => setView(null),
    },
  };
}
