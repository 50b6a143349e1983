import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {getChartModel} from '@chart/chartModel';
import {listInstructions} from '@chart/instructions';
import type {ChartGrid} from '@chart/types';
import {useAppSelector} from '@store/hooks';
import {selectSettings} from '@store/settingsSlice';
import {InstructionItem, type InstructionItemProps} from './InstructionItem';

interface InstructionListProps extends Omit<InstructionItemProps, 'instruction'> {
  grid: ChartGrid;
}

/** A drawn chart's cast-on and rows. It does not scroll by itself. */
export function InstructionList({grid, ...itemProps}: InstructionListProps): ReactElement {
  const {language, groupRepeats: shouldGroupRepeats} = useAppSelector(selectSettings);
  const instructions = useMemo(
    () => listInstructions(getChartModel(grid).parts[0], {language, shouldGroupRepeats}),
    [grid, language, shouldGroupRepeats],
  );
  return (
    <View className="gap-2">
      {instructions.map((instruction, index) => (
        <InstructionItem key={index} instruction={instruction} {...itemProps} />
      ))}
    </View>
  );
}
