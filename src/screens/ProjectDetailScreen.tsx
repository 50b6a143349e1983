import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {IconButton} from '@components/common/IconButton';
import {RenameDialog} from '@components/common/RenameDialog';
import {Screen} from '@components/common/Screen';
import {CountDialog} from '@components/counter/CountDialog';
import {CounterFace} from '@components/counter/CounterFace';
import {CounterLayout} from '@components/counter/CounterLayout';
import {CounterZones} from '@components/counter/CounterZones';
import {CurrentRowCard} from '@components/counter/CurrentRowCard';
import {DueReminders} from '@components/counter/DueReminders';
import {NotesCard} from '@components/counter/NotesCard';
import {PanelBar} from '@components/counter/PanelBar';
import {LooksPanel} from '@components/counter/panels/LooksPanel';
import {NotesPanel} from '@components/counter/panels/NotesPanel';
import {PatternPanel} from '@components/counter/panels/PatternPanel';
import {RemindersPanel} from '@components/counter/panels/RemindersPanel';
import {ToolsPanel} from '@components/counter/panels/ToolsPanel';
import {ProgressHeader} from '@components/counter/ProgressHeader';
import {ProjectMenu} from '@components/counter/ProjectMenu';
import {SideBadge} from '@components/counter/SideBadge';
import {StitchCounter} from '@components/counter/StitchCounter';
import {TimerButton} from '@components/counter/TimerButton';
import {DeleteDialog} from '@components/common/DeleteDialog';
import {MAX_COUNT, MAX_PROJECT_NAME_LENGTH} from '@constants/projects';
import {useCountCommands} from '@hooks/useCountCommands';
import {useCounterAnnouncement} from '@hooks/useCounterAnnouncement';
import {useKeepAwakeWhileFocused} from '@hooks/useKeepAwakeWhileFocused';
import {useProjectScreen} from '@hooks/useProjectScreen';
import type {RootScreenProps} from '@navigation/types';
import type {Project} from '@storage/projectsCollection';
import {useAppSelector} from '@store/hooks';
import {getMaxRow} from '@store/projects/rowChanges';
import {selectProjectById} from '@store/projectsSlice';

export function ProjectDetailScreen({route}: RootScreenProps<'ProjectDetail'>): ReactElement {
  const project = useAppSelector(state => selectProjectById(state, route.params.projectId));
  // A deleted project's screen stays mounted until its closing transition ends.
  return project ? <LoadedProject key={project.id} project={project} /> : <Screen title="" />;
}

function LoadedProject({project}: {project: Project}): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const {position, chart, overlay, showOverlay, closeOverlay, ...detail} = useProjectScreen(project);
  const counter = useCountCommands(project.id);
  useCounterAnnouncement(project, position);
  useKeepAwakeWhileFocused();
  const {name, currentRow} = project;
  const panelProps = {project, onEdit: detail.editProject, onClose: closeOverlay};
  const counterProps = {
    onChangeRow: counter.changeRow,
    onRequestReset: () => currentRow > 0 && showOverlay('reset'),
  };

  function resetCounter(): void {
    counter.changeRow('reset');
    closeOverlay();
  }

  const cards = (
    <>
      {chart && position.chartRow && (
        <CurrentRowCard
          chart={chart}
          chartRow={position.chartRow}
          onOpenPattern={detail.openPattern}
          onWatchRow={detail.watchRow}
        />
      )}
    </>
  );

  const tools = (project.hasTimer || project.hasStitchCounter) && (
    <View className="w-full max-w-2xl flex-row justify-center gap-2 self-center px-3 pb-2">
      {project.hasTimer && <TimerButton timer={project} onChange={detail.editProject} />}
      {project.hasStitchCounter && (
        <StitchCounter
          stitchCount={project.stitchCount}
          onAdd={counter.addStitches}
          onRequestCount={() => showOverlay('stitches')}
        />
      )}
    </View>
  );

  return (
    <Screen
      isEdgeToEdge
      isUserTitle
      title={name}
      actions={
        <>
          <IconButton
            icon={Undo2}
            label={t('history.undo')}
            disabled={project.historyText === ''}
            onPress={counter.undoRowChange}
          />
          <IconButton icon={EllipsisVertical} label={t('common:more')} onPress={() => showOverlay('menu')} />
        </>
      }>
      <View className="flex-1">
        <ProgressHeader position={position} />
        <CounterLayout
          zones={<CounterZones {...counterProps} />}
          face={
            <CounterFace {...counterProps} row={currentRow} onRequestRow={() => showOverlay('row')}>
              <SideBadge position={position} />
            </CounterFace>
          }
          cards={cards}
          tools={tools}
          notes={<NotesCard notes={project.notes} onPress={() => showOverlay('notes')} />}
          panelBar={<PanelBar hasNotes={project.notes !== ''} onSelect={showOverlay} />}
        />
        <DueReminders reminders={project.reminders} row={currentRow} />
      </View>

      <PatternPanel
        {...panelProps}
        isVisible={overlay === 'pattern'}
        chart={chart}
        onLink={detail.linkPattern}
        onOpenPattern={detail.openPattern}
      />
      <NotesPanel
        isVisible={overlay === 'notes'}
        notes={project.notes}
        onChange={detail.editNotes}
        onClose={closeOverlay}
      />
      <RemindersPanel {...panelProps} isVisible={overlay === 'reminders'} />
      <LooksPanel
        {...panelProps}
        isVisible={overlay === 'looks'}
        chart={chart}
        onViewFabric={detail.viewFabric}
      />
      <ToolsPanel {...panelProps} isVisible={overlay === 'tools'} onUndo={counter.undoRowChange} />
      <ProjectMenu
        isVisible={overlay === 'menu'}
        project={project}
        onSelect={showOverlay}
        onClose={closeOverlay}
      />

      {overlay === 'reset' && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('counter.resetTitle')}
          message={t('counter.resetMessage', {row: currentRow})}
          confirmLabel={t('counter.resetConfirm')}
          onConfirm={resetCounter}
          onCancel={closeOverlay}
        />
      )}
      {overlay === 'row' && (
        <CountDialog
          title={t('counter.setRow')}
          label={t('counter.rowField')}
          initialCount={currentRow}
          min={0}
          max={getMaxRow(position)}
          onSave={row => counter.changeRow({row})}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'stitches' && (
        <CountDialog
          title={t('stitches.title')}
          label={t('stitches.label')}
          initialCount={project.stitchCount}
          min={0}
          max={MAX_COUNT}
          onSave={counter.setStitchCount}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'rename' && (
        <RenameDialog
          maxLength={MAX_PROJECT_NAME_LENGTH}
          name={name}
          onSave={newName => detail.editProject({name: newName})}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteDialog
          message={t('deleteMessage')}
          name={name}
          onDelete={detail.deleteProject}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
