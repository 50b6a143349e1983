import type {ReactElement, ReactNode} from 'react';
import {PartInstructionList} from '@components/chart/InstructionList';
import {SceneFallback} from '@components/player/SceneFallback';
import {SceneLoading} from '@components/player/SceneLoading';
import {StepList} from '@components/player/StepList';
import type {SceneContent} from '@hooks/useSceneContent';
import type {SceneLoader} from '@hooks/useSceneLoader';

/** What the Player shows without a scene: progress, or the written instructions after a failure. */
export function SceneStatus({
  loader,
  content,
  children,
}: {
  loader: SceneLoader<unknown>;
  content: SceneContent;
  /** Shown below the written instructions. */
  children?: ReactNode;
}): ReactElement {
  if (!loader.hasFailed) return <SceneLoading />;
  return (
    <SceneFallback onRetry={loader.retryLoad}>
      {content.part ? (
        <PartInstructionList part={content.part} />
      ) : (
        <StepList lessonId={content.techniqueId} />
      )}
      {children}
    </SceneFallback>
  );
}
