import {randomUUID} from 'expo-crypto';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Share} from 'react-native';
import type {MenuAction} from '@components/common/ActionMenu';
import {useToast} from '@components/common/ToastProvider';
import {YarnIcon} from '@components/common/YarnIcon';
import type {PatternMenuProps} from '@components/patterns/PatternMenu';
import {useStartProject} from '@hooks/useStartProject';
import {isDrawnPattern, type Pattern, type WrittenPattern} from '@storage/patternsCollection';
import {useAppDispatch} from '@store/hooks';
import {patternDeleted, patternDuplicated, patternRenamed} from '@store/patternsSlice';
import {useCopyName} from './useCopyName';
import {useSharePattern} from './useSharePattern';

interface PatternMenuModel {
  /** `lastAction` takes the position of Delete. */
  openMenu: (pattern: Pattern, lastAction?: MenuAction) => void;
  confirmDeletion: (pattern: Pattern) => void;
  menuProps: PatternMenuProps;
}

/** The actions that every screen with a pattern offers. `onBeforeDelete` lets the pattern's own screen close. */
export function usePatternMenu(onBeforeDelete?: () => void): PatternMenuModel {
  const {t} = useTranslation(['patterns', 'common']);
  const getCopyName = useCopyName();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const sharePattern = useSharePattern();
  const startProject = useStartProject();
  const [view, setView] = useState<PatternMenuProps['view']>(null);
  // Kept after closing, so that the sheet keeps its content while it slides away.
  const [target, setTarget] = useState<{pattern: Pattern; lastAction?: MenuAction}>();

  function duplicatePattern(pattern: Pattern): void {
    const name = getCopyName(pattern);
    dispatch(patternDuplicated(pattern, {id: randomUUID(), name}));
    showToast(t('duplicated'), 'success');
  }

  function shareText({name, text}: WrittenPattern): void {
    Share.share({title: name, message: text}).catch(() => showToast(t('shareTextFailed'), 'error'));
  }

  function listActions(pattern: Pattern, lastAction?: MenuAction): MenuAction[] {
    return [
      {
        label: t('common:startProject'),
        icon: YarnIcon,
        onPress: () => startProject({patternId: pattern.id, name: pattern.name}),
      },
      {label: t('sharePdf'), icon: ShareIcon, onPress: () => sharePattern(pattern)},
      ...(isDrawnPattern(pattern)
        ? []
        : [{label: t('shareText'), icon: FileText, onPress: () => shareText(pattern)}]),
      {label: t('common:rename'), icon: Pencil, onPress: () => setView('rename')},
      {label: t('common:duplicate'), icon: Copy, onPress: () => duplicatePattern(pattern)},
      lastAction ?? {
        label: t('common:delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => setView('delete'),
      },
    ];
  }

  return {
    openMenu(pattern, lastAction) {
      setTarget({pattern, lastAction});
      setView('actions');
    },
    confirmDeletion(pattern) {
      setTarget({pattern});
      setView('delete');
    },
    menuProps: {
      view,
      name: target?.pattern.name ?? '',
      actions: target ? listActions(target.pattern, target.lastAction) : [],
      onRename: name => target && dispatch(patternRenamed(target.pattern.id, name)),
      onDelete() {
        onBeforeDelete?.();
        if (target) dispatch(patternDeleted(target.pattern.id));
      },
      onClose: () => setView(null),
    },
  };
}
