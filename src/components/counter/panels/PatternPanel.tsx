import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPartName} from '@chart/patternSummary';
import {Dialog} from '@components/common/Dialog';
import {ListRow} from '@components/common/ListRow';
import {RowGroup} from '@components/common/RowGroup';
import {Section} from '@components/common/Section';
import {Sheet} from '@components/common/Sheet';
import {useToast} from '@components/common/ToastProvider';
import {useTheme} from '@providers/ThemeProvider';
import type {Pattern} from '@storage/patternsCollection';
import {getPatternModel} from '@store/patternsSlice';
import {linkPart, linkPattern, moveStartRow, restoreLinks, unlinkPattern} from '@store/projects/linking';
import type {PanelProps, PatternLinks} from '../types';
import {CountingSection} from './CountingSection';
import {LinkSection} from './LinkSection';
import {PatternPicker} from './PatternPicker';
import {PatternRow} from './PatternRow';

export function PatternPanel({links, ...props}: PanelProps & {links: PatternLinks}): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const {language} = useTheme();
  const showToast = useToast();
  const [step, setStep] = useState<'picker' | 'startRow' | null>(null);
  const {isVisible, summary, onEdit, onEditPart, onClose} = props;
  const {
    project,
    pattern,
    position: {inPattern, currentRow, unit},
  } = summary;

  function selectPattern(selectedPattern: Pattern): void {
    const isNew = selectedPattern !== pattern;
    if (isNew) onEdit(stored => linkPattern(stored, selectedPattern));
    setStep(isNew && currentRow > 1 ? 'startRow' : null);
  }

  function selectPatternPart(linkedPattern: Pattern, partIndex: number): void {
    onEditPart(part => linkPart(part, getPatternModel(linkedPattern), partIndex));
    setStep(currentRow > 1 ? 'startRow' : null);
  }

  function selectStartRow(startRow: number): void {
    onEditPart(part => moveStartRow(part, startRow));
    setStep(null);
  }

  function removeLink(): void {
    onEdit(unlinkPattern);
    showToast(t('pattern.unlinked'), 'success', {
      label: t('common:undo'),
      onPress: () => onEdit(stored => restoreLinks(stored, project)),
    });
  }

  function closePanel(): void {
    setStep(null);
    onClose();
  }

  return (
    <>
      <Sheet isVisible={isVisible} title={t('panels.pattern')} onClose={closePanel}>
        {!inPattern && step !== 'picker' && <CountingSection {...props} />}
        {!pattern || step === 'picker' ? (
          <PatternPicker selectedId={project.patternId} onSelect={selectPattern} />
        ) : (
          <>
            <RowGroup>
              <PatternRow pattern={pattern} onPress={links.openPattern} />
              <ListRow hasChevron icon={Pencil} label={t('pattern.edit')} onPress={links.editPattern} />
              <ListRow
                hasChevron
                icon={ArrowLeftRight}
                label={t('pattern.change')}
                onPress={() => setStep('picker')}
              />
              <ListRow icon={Unlink} label={t('pattern.unlink')} onPress={removeLink} />
            </RowGroup>
            {inPattern ? (
              <LinkSection {...props} inPattern={inPattern} />
            ) : (
              <Section title={t('pattern.followPart')}>
                <RowGroup>
                  {getPatternModel(pattern).parts.map((patternPart, index, patternParts) => (
                    <ListRow
                      key={index}
                      isUserText
                      icon={Link}
                      label={
                        patternParts.length > 1 ? formatPartName(patternPart, index, language) : pattern.name
                      }
                      onPress={() => selectPatternPart(pattern, index)}
                    />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        )}
      </Sheet>
      {step === 'startRow' && inPattern && (
        <Dialog
          isVisible
          title={t('pattern.startTitle')}
          message={t(`${unit}.startMessage`, {row: currentRow})}
          buttons={[
            {label: t(`${unit}.startFromFirst`), tone: 'secondary', onPress: () => selectStartRow(1)},
            {label: t('pattern.startHere'), onPress: () => selectStartRow(currentRow)},
          ]}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
