import {useNavigation} from '@react-navigation/native';
import {randomUUID} from 'expo-crypto';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@components/common/ToastProvider';
import {MAX_PROJECT_NAME_LENGTH, type ProjectSortOrder} from '@constants/projects';
import {formatCopyName} from '@i18n/formatCopyName';
import type {RootNavigation} from '@navigation/types';
import type {Project} from '@storage/projectsCollection';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {createProject} from '@store/projects/createProject';
import {sortProjects, summarizeProject, type ProjectSummary} from '@store/projects/summary';
import {projectCreated, projectDeleted, projectEdited} from '@store/projectsSlice';
import {selectSettings, settingsChanged} from '@store/settingsSlice';
import {useFocusedSelector} from '@store/useFocusedSelector';
import {useStartProject, type StartProject} from './useStartProject';

type Overlay = 'create' | 'sort' | 'menu' | 'rename' | 'delete';

interface ProjectsState {
  /** The finished projects come last, from `firstFinished` on. */
  sortedProjects: Project[];
  firstFinished: Project | undefined;
  /** Works the pattern's rows, so it is called only for the cards in view. */
  getSummary(project: Project): ProjectSummary;
  sortOrder: ProjectSortOrder;
  overlay: Overlay | null;
  /** The subject of the menu and its dialogs. It outlives them, so a closing sheet keeps its title. */
  selectedProject: Project | null;
  showOverlay(overlay: Overlay, project?: Project): void;
  closeOverlay(): void;
  setSortOrder(order: ProjectSortOrder): void;
  startProject: StartProject;
  openProject(project: Project): void;
  renameProject(project: Project, name: string): void;
  duplicateProject(project: Project): void;
  deleteProject(project: Project): void;
}

export function useProjects(): ProjectsState {
  const {t} = useTranslation('projects');
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const startProject = useStartProject();
  const projects = useFocusedSelector(state => state.projects);
  const patterns = useFocusedSelector(state => state.patterns);
  const {projectSortOrder: sortOrder, language} = useAppSelector(selectSettings);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [selectedProject, setSelectedProject] = useState<Project | null>(null);

  const {sortedProjects, firstFinished} = useMemo(() => {
    const sorted = sortProjects(projects, patterns, sortOrder, language);
    const finished = sorted.filter(project => project.finishedAt !== null);
    return {
      sortedProjects: [...sorted.filter(project => project.finishedAt === null), ...finished],
      firstFinished: finished.at(0),
    };
  }, [projects, patterns, sortOrder, language]);

  return {
    sortedProjects,
    firstFinished,
    getSummary: project => summarizeProject(project, patterns),
    sortOrder,
    overlay,
    selectedProject,
    startProject(fields) {
      setOverlay(null);
      startProject(fields);
    },
    showOverlay(nextOverlay, project) {
      if (project) setSelectedProject(project);
      setOverlay(nextOverlay);
    },
    closeOverlay: () => setOverlay(null),
    setSortOrder: projectSortOrder => dispatch(settingsChanged({projectSortOrder})),
    openProject: ({id}) => navigation.navigate('ProjectDetail', {projectId: id}),
    renameProject: ({id}, name) => dispatch(projectEdited({id, changes: {name}})),
    duplicateProject(project) {
      const existingNames = sortedProjects.map(({name}) => name);
      const copyName = formatCopyName(project.name, language, MAX_PROJECT_NAME_LENGTH, existingNames);
      dispatch(projectCreated(createProject({...project, id: randomUUID(), name: copyName}, Date.now())));
      showToast(t('list.duplicated'));
    },
    deleteProject: ({id}) => dispatch(projectDeleted(id)),
  };
}
