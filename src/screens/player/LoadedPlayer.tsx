import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {InstructionList} from '@components/chart/InstructionList';
import {Sheet} from '@components/common/Sheet';
import {ChartInset} from '@components/player/ChartInset';
import {CompletionCard} from '@components/player/CompletionCard';
import {GestureHint} from '@components/player/GestureHint';
import {PlayerPanel} from '@components/player/PlayerPanel';
import {RoleLegend} from '@components/player/RoleLegend';
import {RowReadout} from '@components/player/RowReadout';
import {SceneLayout} from '@components/player/SceneLayout';
import {SceneView} from '@components/player/SceneView';
import {StepList} from '@components/player/StepList';
import {useSceneLayout} from '@components/player/useSceneLayout';
import {usePlayer} from '@hooks/usePlayer';
import type {PlayerScene} from '@hooks/usePlayerLoader';
import type {SceneContent} from '@hooks/useSceneContent';
import type {RootStackParamList} from '@navigation/types';

interface LoadedPlayerProps extends PlayerScene {
  content: SceneContent;
  params: RootStackParamList['Player'];
  onError: (error: unknown) => void;
}

export function LoadedPlayer({
  playback,
  viewport,
  content,
  params,
  onError,
}: LoadedPlayerProps): ReactElement {
  const {t} = useTranslation('player');
  const player = usePlayer(playback, content, params);
  const {isSplit} = useSceneLayout();
  const [areStepsVisible, setAreStepsVisible] = useState(false);
  const [currentRowOffset, setCurrentRowOffset] = useState(0);
  const {stepIndex, stitch, completion} = player;
  const {rowStartIndices} = playback.motion;

  const showSteps = useCallback(() => {
    playback.pause();
    setAreStepsVisible(true);
  }, [playback]);

  function selectStep(selectedIndex: number): void {
    playback.seekPosition(selectedIndex);
    setAreStepsVisible(false);
  }

  function selectRow(selectedIndex: number): void {
    selectStep(rowStartIndices[selectedIndex]);
  }

  return (
    <>
      <SceneLayout
        scene={
          <SceneView
            viewport={viewport}
            appearance={player.appearance}
            onReady={player.handleReady}
            onError={onError}
            onOrbitChange={player.handleOrbitChange}
          />
        }
        topOverlay={
          <>
            {!(isSplit && player.isHintVisible) && <RoleLegend />}
            {content.grid && stitch && !isSplit && <ChartInset grid={content.grid} {...stitch} />}
          </>
        }
        bottomOverlay={
          <>
            {stitch && (
              <RowReadout
                rowIndex={stitch.rowIndex}
                rowCount={rowStartIndices.length}
                onSelectRow={selectRow}
              />
            )}
            {player.isHintVisible && <GestureHint onDismiss={player.dismissHint} />}
            {completion && <CompletionCard {...completion} />}
          </>
        }
        panel={
          <PlayerPanel
            playback={playback}
            stepIndex={stepIndex}
            heading={player.heading}
            caption={player.caption}
            onShowSteps={showSteps}
          />
        }
      />
      <Sheet
        isVisible={areStepsVisible}
        title={t('writtenSteps')}
        scrollOffset={currentRowOffset}
        onClose={() => setAreStepsVisible(false)}>
        {content.grid ? (
          <InstructionList
            grid={content.grid}
            highlightedRowIndex={stitch?.rowIndex}
            onPressRow={selectRow}
            onHighlightLayout={event => setCurrentRowOffset(event.nativeEvent.layout.y)}
          />
        ) : (
          <StepList lessonId={content.techniqueId} currentStepIndex={stepIndex} onPressStep={selectStep} />
        )}
      </Sheet>
    </>
  );
}
