import type {ReactElement} from 'react';
import {MissingPattern} from '@components/patterns/MissingPattern';
import {useKeepAwakeWhileFocused} from '@hooks/useKeepAwakeWhileFocused';
import type {RootScreenProps} from '@navigation/types';
import {isDrawnPattern} from '@storage/patternsCollection';
import {useAppSelector} from '@store/hooks';
import {selectPatternById} from '@store/patternsSlice';
import {ChartInstructions} from './pattern/ChartInstructions';
import {WrittenPatternPage} from './pattern/WrittenPatternPage';

export function InstructionsScreen({route, navigation}: RootScreenProps<'Instructions'>): ReactElement {
  const {patternId, rowIndex: currentRowIndex, projectId} = route.params;
  const pattern = useAppSelector(state => selectPatternById(state, patternId));
  useKeepAwakeWhileFocused();
  if (!pattern) return <MissingPattern onBack={navigation.goBack} />;
  if (!isDrawnPattern(pattern))
    return <WrittenPatternPage key={patternId} pattern={pattern} params={route.params} />;
  return (
    <ChartInstructions
      pattern={pattern}
      currentRowIndex={currentRowIndex}
      onPressRow={rowIndex => navigation.navigate('Player', {source: {patternId}, rowIndex, projectId})}
    />
  );
}
