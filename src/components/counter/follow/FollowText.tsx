import {memo, useEffect, useMemo, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import {listInstructions, type Instruction} from '@chart/instructions';
import {getPartRows} from '@chart/part/partRows';
import {InstructionItem} from '@components/chart/InstructionItem';
import {useScrollToItem} from '@components/patterns/written/useScrollToItem';
import {useTheme} from '@providers/ThemeProvider';
import type {PatternPosition} from '@store/projects/position';

const FINISHED_OPACITY = 0.6;

export function FollowText({
  inPattern: {patternPart, row, stage},
}: {
  inPattern: PatternPosition;
}): ReactElement {
  const {language} = useTheme();
  const {listProps, scrollToItem} = useScrollToItem<Instruction>();
  const {instructions, indicesByRow} = useMemo(() => {
    const rows = getPartRows(patternPart);
    const items = listInstructions(patternPart, {language, shouldGroupRepeats: true});
    const entries = items.flatMap((item, index) =>
      item.kind === 'row' ? [[rows[item.rowIndex].row, index] as const] : [],
    );
    return {instructions: items, indicesByRow: new Map(entries)};
  }, [patternPart, language]);
  const rowItemIndex = indicesByRow.get(row.row) ?? 0;
  const currentIndex = {before: 0, lost: 0, working: rowItemIndex, complete: rowItemIndex + 1}[stage];
  // The remarks before the current row belong to it.
  let finishedCount = currentIndex;
  while (finishedCount > 0 && !['row', 'repeat'].includes(instructions[finishedCount - 1].kind))
    finishedCount--;
  const visibleIndex = Math.min(currentIndex, instructions.length - 1);

  // `row` changes within a range of rows too, which brings the range back into view.
  useEffect(() => scrollToItem(visibleIndex), [visibleIndex, row, scrollToItem]);

  return (
    <FlatList
      {...listProps}
      data={instructions}
      windowSize={5}
      contentContainerStyle={{paddingVertical: 8}}
      onLayout={() => scrollToItem(visibleIndex)}
      renderItem={({item, index}) => (
        <FollowItem
          instruction={item}
          isFinished={index < finishedCount}
          isCurrent={index === currentIndex && stage === 'working'}
        />
      )}
    />
  );
}

interface FollowItemProps {
  instruction: Instruction;
  isFinished: boolean;
  isCurrent: boolean;
}

/** A count renders only the items whose state it changes. */
const FollowItem = memo(function FollowItem({
  instruction,
  isFinished,
  isCurrent,
}: FollowItemProps): ReactElement {
  return (
    <View
      className="w-full max-w-2xl self-center px-3 py-1"
      style={{opacity: isFinished ? FINISHED_OPACITY : 1}}>
      <InstructionItem
        instruction={instruction}
        highlightedRowIndex={isCurrent && instruction.kind === 'row' ? instruction.rowIndex : undefined}
      />
    </View>
  );
});
