import type {ReactElement} from 'react';
import {hasOpenRepeat} from '@chart/part/partRows';
import {CounterFace} from '@components/counter/CounterFace';
import {CounterLayout} from '@components/counter/CounterLayout';
import {OPEN_REPEAT_HEIGHT, ROW_CARD_HEIGHT} from '@components/counter/counterMetrics';
import {CounterTools, hasCounterTools} from '@components/counter/CounterTools';
import {CounterZones} from '@components/counter/CounterZones';
import {CurrentRowCard} from '@components/counter/CurrentRowCard';
import {CompactCounter} from '@components/counter/follow/CompactCounter';
import {FollowView} from '@components/counter/follow/FollowView';
import {NotesCard} from '@components/counter/NotesCard';
import {PanelBar} from '@components/counter/PanelBar';
import {SideBadge} from '@components/counter/SideBadge';
import type {CountCommands} from '@hooks/useCountCommands';
import type {ProjectScreenState} from '@hooks/useProjectScreen';

/** The large counter, or the follow view. */
export function CounterBody({
  state,
  commands,
}: {
  state: ProjectScreenState;
  commands: CountCommands;
}): ReactElement {
  const {summary, links, showOverlay} = state;
  const {
    project,
    position: {currentRow, unit, inPattern},
  } = summary;
  const onCount = commands.runCommand;
  const zoneProps = {unit, onCount, onRequestReset: () => currentRow > 0 && showOverlay('reset')};
  const rowProps = inPattern && {
    summary,
    inPattern,
    links,
    onCount,
    onStartNextPart: commands.startNextPart,
    onShowOverlay: showOverlay,
  };

  if (rowProps && project.isFollowing) {
    return (
      <FollowView
        {...rowProps}
        counter={<CompactCounter {...zoneProps} row={currentRow} />}
        onEdit={state.editProject}
      />
    );
  }

  return (
    <CounterLayout
      zones={<CounterZones {...zoneProps} />}
      face={
        <CounterFace {...zoneProps} row={currentRow} onRequestRow={() => showOverlay('row')}>
          <SideBadge summary={summary} />
        </CounterFace>
      }
      card={rowProps && <CurrentRowCard {...rowProps} />}
      cardHeight={
        ROW_CARD_HEIGHT + (inPattern && hasOpenRepeat(inPattern.patternPart) ? OPEN_REPEAT_HEIGHT : 0)
      }
      tools={
        hasCounterTools(summary) && (
          <CounterTools
            summary={summary}
            onChangeTimer={state.editProject}
            onAddStitches={commands.addStitches}
            onRequestStitchCount={() => showOverlay('stitches')}
          />
        )
      }
      notes={<NotesCard notes={project.notes} onPress={() => showOverlay('notes')} />}
      panelBar={<PanelBar hasNotes={project.notes !== ''} onSelect={showOverlay} />}
    />
  );
}
