import {useMemo} from 'react';
import {useAppSelector} from '@store/hooks';
import {selectPatternById} from '@store/patternsSlice';
import {getActivePart} from '@store/projects/parts';
import {getPartPosition, type PatternPosition} from '@store/projects/position';
import {selectProjectById} from '@store/projectsSlice';

/** Returns a project's position in one part of a pattern, or null if it does not work that part. */
export function useProjectPosition(
  projectId: string | undefined,
  patternId: string,
  partIndex: number,
): PatternPosition | null {
  const project = useAppSelector(state => (projectId ? selectProjectById(state, projectId) : undefined));
  const pattern = useAppSelector(state => selectPatternById(state, patternId));
  return useMemo(() => {
    if (project?.patternId !== patternId) return null;
    const part = [getActivePart(project), ...project.parts].find(({link}) => link?.partIndex === partIndex);
    return part ? getPartPosition(part, pattern).inPattern : null;
  }, [partIndex, pattern, patternId, project]);
}
