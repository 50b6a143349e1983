import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import Unlink from 'lucide-react-native/icons/unlink';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/common/AppText';
import {ListRow} from '@components/common/ListRow';
import {RowGroup} from '@components/common/RowGroup';
import {Sheet} from '@components/common/Sheet';
import {useToast} from '@components/common/ToastProvider';
import {MAX_COUNT} from '@constants/projects';
import {getPatternRowCount} from '@store/projects/position';
import {CountDialog} from '../CountDialog';
import type {LinkedChart, PanelProps} from '../types';
import {PatternPicker} from './PatternPicker';
import {PatternRow} from './PatternRow';

interface PatternPanelProps extends PanelProps {
  chart: LinkedChart | null;
  onLink: (patternId: string | null) => void;
  onOpenPattern: () => void;
}

export function PatternPanel({
  isVisible,
  project,
  chart,
  onEdit,
  onLink,
  onOpenPattern,
  onClose,
}: PatternPanelProps): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const showToast = useToast();
  const [editor, setEditor] = useState<'picker' | 'repeats' | 'target' | null>(null);
  const {repeatCount, targetRow} = project;
  const closeEditor = (): void => setEditor(null);
  const formatTotal = (height: number, count: number): string =>
    t('pattern.totalRows', {total: getPatternRowCount(height, count)});

  function linkPattern(patternId: string): void {
    onLink(patternId);
    closeEditor();
  }

  function unlinkPattern(): void {
    onLink(null);
    showToast(t('pattern.unlinked'), 'success', {
      label: t('common:undo'),
      onPress() {
        onLink(project.patternId);
        onEdit({repeatCount});
      },
    });
  }

  function closePanel(): void {
    closeEditor();
    onClose();
  }

  return (
    <>
      <Sheet isVisible={isVisible} title={t('panels.pattern')} onClose={closePanel}>
        {!chart && (
          <RowGroup>
            <ListRow
              hasChevron
              icon={Flag}
              label={t('pattern.target')}
              value={String(targetRow ?? t('pattern.noTarget'))}
              onPress={() => setEditor('target')}
            />
          </RowGroup>
        )}
        {!chart || editor === 'picker' ? (
          <PatternPicker selectedId={project.patternId} onSelect={linkPattern} />
        ) : (
          <RowGroup>
            <PatternRow pattern={chart.pattern} onPress={onOpenPattern} />
            {chart.repeatBlocker && (
              <AppText variant="label" color="muted" className="px-4 py-3">
                {t(`pattern.blockers.${chart.repeatBlocker}`)}
              </AppText>
            )}
            {(!chart.repeatBlocker || repeatCount > 1) && (
              <ListRow
                hasChevron
                icon={Repeat}
                label={t('pattern.repeats')}
                description={formatTotal(chart.grid.height, repeatCount)}
                value={`×${repeatCount}`}
                onPress={() => setEditor('repeats')}
              />
            )}
            <ListRow
              hasChevron
              icon={ArrowLeftRight}
              label={t('pattern.change')}
              onPress={() => setEditor('picker')}
            />
            <ListRow icon={Unlink} label={t('pattern.unlink')} onPress={unlinkPattern} />
          </RowGroup>
        )}
      </Sheet>
      {editor === 'target' && (
        <CountDialog
          isOptional
          title={t('pattern.target')}
          label={t('pattern.targetField')}
          initialCount={targetRow}
          min={1}
          max={MAX_COUNT}
          onSave={count => onEdit({targetRow: count || null})}
          onClose={closeEditor}
        />
      )}
      {editor === 'repeats' && chart && (
        <CountDialog
          title={t('pattern.repeats')}
          label={t('pattern.repeatsField')}
          initialCount={repeatCount}
          min={1}
          max={chart.repeatBlocker ? repeatCount : Math.floor(MAX_COUNT / chart.grid.height)}
          formatHint={count => formatTotal(chart.grid.height, count)}
          onSave={count => onEdit({repeatCount: count})}
          onClose={closeEditor}
        />
      )}
    </>
  );
}
