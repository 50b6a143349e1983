import type {Appearance} from '@renderer/types';
import {useAppSelector} from '@store/hooks';
import {selectProjectById} from '@store/projectsSlice';
import {selectSettings} from '@store/settingsSlice';

/** Returns the project's looks, or the defaults when there is no project. */
export function useSceneLooks(projectId: string | undefined): Pick<Appearance, 'yarnLook' | 'needleLook'> {
  const {defaultYarnLook, defaultNeedleLook} = useAppSelector(selectSettings);
  const project = useAppSelector(state => (projectId ? selectProjectById(state, projectId) : undefined));
  return {
    yarnLook: project?.yarnLook ?? defaultYarnLook,
    needleLook: project?.needleLook ?? defaultNeedleLook,
  };
}
