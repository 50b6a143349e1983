import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LayoutChangeEvent} from 'react-native';
import {findInstructionRowIndex} from '@chart/instructions';
import {PartInstructionList} from '@components/chart/InstructionList';
import {Sheet} from '@components/common/Sheet';
import {StepList} from '@components/player/StepList';
import type {SceneContent} from '@hooks/useSceneContent';

interface WrittenStepsSheetProps {
  isVisible: boolean;
  content: SceneContent;
  /** A pattern's rowIndex, or a technique lesson's stepIndex. */
  currentIndex: number;
  onSelect: (index: number) => void;
  onClose: () => void;
}

/** Opens scrolled to the current step or row. */
export function WrittenStepsSheet({
  isVisible,
  content,
  currentIndex,
  onSelect,
  onClose,
}: WrittenStepsSheetProps): ReactElement {
  const {t} = useTranslation('player');
  const [scrollOffset, setScrollOffset] = useState(0);
  const handleCurrentLayout = (event: LayoutChangeEvent): void => setScrollOffset(event.nativeEvent.layout.y);

  function handlePress(index: number): void {
    onSelect(index);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('writtenSteps')} scrollOffset={scrollOffset} onClose={onClose}>
      {content.part ? (
        <PartInstructionList
          part={content.part}
          highlightedRowIndex={findInstructionRowIndex(content.part, currentIndex)}
          onPressRow={handlePress}
          onHighlightLayout={handleCurrentLayout}
        />
      ) : (
        <StepList
          lessonId={content.techniqueId}
          currentStepIndex={currentIndex}
          onPressStep={handlePress}
          onCurrentLayout={handleCurrentLayout}
        />
      )}
    </Sheet>
  );
}
