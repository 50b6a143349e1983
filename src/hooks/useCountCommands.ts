import {trigger} from 'react-native-haptic-feedback';
import {MAX_COUNT} from '@constants/projects';
import type {Project} from '@storage/projectsCollection';
import {useAppStore} from '@store/hooks';
import {getDueOccurrences} from '@store/projects/reminders';
import type {RowChange, RowCommand} from '@store/projects/rowChanges';
import {runRowCommand} from '@store/projects/runRowCommand';
import {rowChangeUndone, stitchCountChanged} from '@store/projectsSlice';

type HapticType = Parameters<typeof trigger>[0];

interface CountCommands {
  changeRow(command: RowCommand): void;
  undoRowChange(): void;
  addStitches(delta: number): void;
  setStitchCount(stitchCount: number): void;
}

/** Every action that changes a count, with its haptic feedback. */
export function useCountCommands(id: string): CountCommands {
  const {dispatch, getState} = useAppStore();

  function playHaptic(type: HapticType): void {
    // Android's silent mode would suppress the vibration, which has its own setting in this app.
    if (getState().settings.hapticsEnabled) trigger(type, {ignoreAndroidSystemSettings: true});
  }

  function setStitchCount(stitchCount: number): void {
    if (stitchCount < 0 || stitchCount > MAX_COUNT) return;
    dispatch(stitchCountChanged({id, stitchCount}));
    playHaptic('impactLight');
  }

  return {
    changeRow(command) {
      const change = dispatch(runRowCommand(id, command));
      if (change) playHaptic(getRowHaptic(getState().projects[id], change));
    },
    undoRowChange() {
      dispatch(rowChangeUndone(id));
      playHaptic('impactMedium');
    },
    addStitches: delta => setStitchCount(getState().projects[id].stitchCount + delta),
    setStitchCount,
  };
}

/** Reminders and completion have their own patterns, because knitters tap without looking. */
function getRowHaptic({reminders}: Project, {kind, row}: RowChange): HapticType {
  if (kind === 'finish') return 'notificationSuccess';
  return getDueOccurrences(reminders, row).length > 0 ? 'notificationWarning' : 'impactMedium';
}
