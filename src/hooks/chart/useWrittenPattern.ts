import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {findInstructionRowIndex, listInstructions, type Instruction} from '@chart/instructions';
import {getPartGrid} from '@chart/part/partGrid';
import type {DisplayGrid} from '@chart/types';
import type {PartActionHandlers} from '@components/patterns/written/PartActions';
import {useCreatePattern} from '@hooks/useCreatePattern';
import {useStartProject} from '@hooks/useStartProject';
import type {RootNavigation, RootStackParamList} from '@navigation/types';
import type {PatternModel} from '@pattern/model';
import {useTheme} from '@providers/ThemeProvider';
import type {WrittenPattern} from '@storage/patternsCollection';
import {getPatternModel} from '@store/patternsSlice';
import {useCopyName} from './useCopyName';

interface WrittenPatternState {
  model: PatternModel;
  partIndex: number;
  selectPart: (partIndex: number) => void;
  grid: DisplayGrid | null;
  instructions: Instruction[];
  highlightedRowIndex: number | undefined;
  handlers: PartActionHandlers;
  viewFabric: () => void;
  enlargeChart: () => void;
  startProject: () => void;
}

export function useWrittenPattern(
  pattern: WrittenPattern,
  params: RootStackParamList['Instructions'],
): WrittenPatternState {
  const {patternId, projectId, partIndex: currentPartIndex = 0} = params;
  const navigation = useNavigation<RootNavigation>();
  const {language} = useTheme();
  const createPattern = useCreatePattern();
  const getCopyName = useCopyName();
  const startProject = useStartProject();
  const [selectedIndex, selectPart] = useState(currentPartIndex);
  const model = getPatternModel(pattern);
  // An edit of the text may have removed the selected part.
  const partIndex = Math.min(selectedIndex, model.parts.length - 1);
  const part = model.parts[partIndex];
  const currentRowIndex = partIndex === currentPartIndex ? params.rowIndex : undefined;

  return {
    model,
    partIndex,
    selectPart,
    grid: getPartGrid(model, partIndex),
    instructions: useMemo(() => listInstructions(part, {language}), [language, part]),
    highlightedRowIndex:
      currentRowIndex === undefined ? undefined : findInstructionRowIndex(part, currentRowIndex),
    handlers: {
      onEditText: isPreview => navigation.navigate('PastePattern', {patternId, isPreview}),
      onEditChart: grid => createPattern({name: getCopyName(pattern), grid}),
      onWatch: rowIndex =>
        navigation.navigate('Player', {source: {patternId}, partIndex, rowIndex, projectId}),
    },
    viewFabric: () => navigation.navigate('FabricView', {source: {patternId}, partIndex, projectId}),
    enlargeChart: () => navigation.navigate('PartChart', {patternId, partIndex, rowIndex: currentRowIndex}),
    startProject: () => startProject({patternId, name: pattern.name}),
  };
}
