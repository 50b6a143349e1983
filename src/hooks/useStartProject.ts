import {useNavigation} from '@react-navigation/native';
import {randomUUID} from 'expo-crypto';
import type {RootNavigation} from '@navigation/types';
import type {Project} from '@storage/projectsCollection';
import {useAppStore} from '@store/hooks';
import {projectCreated} from '@store/projectsSlice';

export type StartProject = (
  fields: Pick<Project, 'name'> & Partial<Pick<Project, 'patternId' | 'targetRow'>>,
) => void;

/** The returned function creates a project with the default looks and opens its counter. */
export function useStartProject(): StartProject {
  const navigation = useNavigation<RootNavigation>();
  const store = useAppStore();
  return fields => {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (!navigation.isFocused()) return;
    const {defaultYarnLook: yarnLook, defaultNeedleLook: needleLook} = store.getState().settings;
    const projectId = randomUUID();
    store.dispatch(projectCreated({...fields, id: projectId, yarnLook, needleLook}));
    navigation.navigate('ProjectDetail', {projectId});
  };
}
