import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {getRepeatBlocker} from '@chart/repeating';
import type {LinkedChart, Panel} from '@components/counter/types';
import type {RootNavigation} from '@navigation/types';
import {isDrawnPattern} from '@storage/patternsCollection';
import type {Project} from '@storage/projectsCollection';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {getPatternGrid} from '@store/patternsSlice';
import {flushWrites} from '@store/persistenceActions';
import type {ProjectPosition} from '@store/projects/position';
import {summarizeProject} from '@store/projects/summary';
import {
  notesEdited,
  patternLinked,
  projectDeleted,
  projectEdited,
  type ProjectChanges,
} from '@store/projectsSlice';

type Overlay = Panel | 'menu' | 'rename' | 'delete' | 'reset' | 'row' | 'stitches';

interface ProjectScreenState {
  position: ProjectPosition;
  chart: LinkedChart | null;
  overlay: Overlay | null;
  showOverlay(overlay: Overlay): void;
  closeOverlay(): void;
  editProject(changes: ProjectChanges): void;
  editNotes(notes: string): void;
  linkPattern(patternId: string | null): void;
  deleteProject(): void;
  openPattern(): void;
  watchRow(): void;
  viewFabric(): void;
}

export function useProjectScreen(project: Project): ProjectScreenState {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const patterns = useAppSelector(state => state.patterns);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const {pattern, position} = useMemo(() => summarizeProject(project, patterns), [project, patterns]);
  const {id} = project;
  const rowParams = {rowIndex: position.chartRow?.rowIndex, projectId: id};

  const chart = useMemo(() => {
    if (!pattern || !isDrawnPattern(pattern)) return null;
    const grid = getPatternGrid(pattern);
    return {pattern, grid, repeatBlocker: getRepeatBlocker(grid)};
  }, [pattern]);

  /** A sheet is drawn above the navigator, so it must close before another screen opens. */
  function navigateToPattern(navigate: (patternId: string) => void): void {
    setOverlay(null);
    if (pattern) navigate(pattern.id);
  }

  return {
    position,
    chart,
    overlay,
    showOverlay: setOverlay,
    closeOverlay() {
      setOverlay(null);
      dispatch(flushWrites());
    },
    editProject: changes => dispatch(projectEdited({id, changes})),
    editNotes: notes => dispatch(notesEdited({id, notes})),
    linkPattern: patternId => dispatch(patternLinked({id, patternId})),
    deleteProject() {
      navigation.goBack();
      dispatch(projectDeleted(id));
    },
    openPattern: () =>
      navigateToPattern(patternId => navigation.navigate('Instructions', {patternId, ...rowParams})),
    watchRow: () =>
      navigateToPattern(patternId => navigation.navigate('Player', {source: {patternId}, ...rowParams})),
    viewFabric: () =>
      navigateToPattern(patternId => navigation.navigate('FabricView', {source: {patternId}, projectId: id})),
  };
}
