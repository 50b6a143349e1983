import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FabricPanel} from '@components/fabric/FabricPanel';
import {FinishSwitch} from '@components/fabric/FinishSwitch';
import {GrowthSlider} from '@components/fabric/GrowthSlider';
import {PartialPieceNotice} from '@components/fabric/PartialPieceNotice';
import {SideSelector} from '@components/fabric/SideSelector';
import {SceneLayout} from '@components/player/SceneLayout';
import {SceneView} from '@components/player/SceneView';
import type {FinishedPiece} from '@engine/piece/FinishedPiece';
import type {FabricView} from '@hooks/fabric/useFabricView';
import {usePieceScene} from '@hooks/fabric/usePieceScene';
import {usePieceSummary} from '@hooks/fabric/usePieceSummary';

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});

export function LoadedFabric({piece, view}: {piece: FinishedPiece; view: FabricView}): ReactElement {
  const {loader, options, projectRowCount} = view;
  const {scene, appearance, isRightSide, showSide, handleOrbitChange} = usePieceScene(piece, options);
  const summary = usePieceSummary(piece, view);
  const reason = loader.result?.firstUndrawable?.reason;
  return (
    <SceneLayout
      scene={
        <SceneView
          viewport={scene.viewport}
          appearance={appearance}
          onError={loader.reportError}
          onOrbitChange={handleOrbitChange}
        />
      }
      topOverlay={
        <View style={styles.controls}>
          <SideSelector isCircular={piece.isCircular} isRightSide={isRightSide} onChange={showSide} />
          <FinishSwitch piece={piece} craft={view.part.craft} options={options} isBusy={loader.isLoading} />
        </View>
      }
      bottomOverlay={reason && <PartialPieceNotice piece={piece} reason={reason} />}
      panel={
        <FabricPanel summary={summary} options={options}>
          <GrowthSlider scene={scene} piece={piece} projectRowCount={projectRowCount} />
        </FabricPanel>
      }
    />
  );
}
