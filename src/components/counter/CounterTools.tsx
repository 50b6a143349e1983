import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {Card} from '@components/common/Card';
import type {ExtraCounter} from '@storage/projectPartSchema';
import {getExtraCount} from '@store/projects/extraCounters';
import type {ProjectSummary} from '@store/projects/summary';
import type {Timer} from '@store/projects/timer';
import {mergeClasses} from '@styles/mergeClasses';
import {StitchCounter} from './StitchCounter';
import {TimerButton} from './TimerButton';

interface CounterToolsProps {
  summary: ProjectSummary;
  onChangeTimer: (timer: Timer) => void;
  onAddStitches: (delta: number) => void;
  onRequestStitchCount: () => void;
}

export function hasCounterTools({project, part}: ProjectSummary): boolean {
  return project.hasTimer || project.hasStitchCounter || part.extraCounters.length > 0;
}

export function CounterTools({
  summary,
  onChangeTimer,
  onAddStitches,
  onRequestStitchCount,
}: CounterToolsProps): ReactElement {
  const {project, part} = summary;
  return (
    <View className="w-full max-w-2xl gap-2 self-center px-3 pb-2">
      <ExtraCounterRow summary={summary} />
      {(project.hasTimer || project.hasStitchCounter) && (
        <View className="flex-row justify-center gap-2">
          {project.hasTimer && <TimerButton timer={project} onChange={onChangeTimer} />}
          {project.hasStitchCounter && (
            <StitchCounter
              stitchCount={part.stitchCount}
              onAdd={onAddStitches}
              onRequestCount={onRequestStitchCount}
            />
          )}
        </View>
      )}
    </View>
  );
}

export function ExtraCounterRow({summary: {part}}: {summary: ProjectSummary}): ReactElement | null {
  if (part.extraCounters.length === 0) return null;
  return (
    <View className="flex-row gap-2">
      {part.extraCounters.map((counter, index) => (
        <ExtraCounterCard key={index} counter={counter} row={part.currentRow} />
      ))}
    </View>
  );
}

/** It is highlighted on the last row of each cycle. */
function ExtraCounterCard({counter, row}: {counter: ExtraCounter; row: number}): ReactElement {
  const {value, cycleNumber} = getExtraCount(counter, row);
  const isDue = value === counter.period;
  const textProps = {
    color: isDue ? 'onPrimary' : 'foreground',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <Card
      accessible
      className={mergeClasses('flex-1 items-center px-2 py-1', isDue && 'border-primary bg-primary')}>
      <AppText {...textProps} variant="caption" isUserText>
        {cycleNumber > 1 ? `${counter.name} #${cycleNumber}` : counter.name}
      </AppText>
      <AppText {...textProps} weight="bold" isTabular>
        {`${value}/${counter.period}`}
      </AppText>
    </Card>
  );
}
