import {useCallback, useEffect, useState} from 'react';

export interface SceneLoader<Scene> {
  /** Null while loading. */
  scene: Scene | null;
  hasFailed: boolean;
  reportError: (error: unknown) => void;
  retryLoad: () => void;
}

/** Runs `loadScene`, which blocks the JS thread, after the loading state has been committed. */
export function useSceneLoader<Scene>(loadScene: () => Scene): SceneLoader<Scene> {
  const [loaded, setLoaded] = useState<{loadScene: () => Scene; scene: Scene} | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const reportError = useCallback((error: unknown) => {
    console.warn('The 3D scene failed:', error);
    setLoaded(null);
    setHasFailed(true);
  }, []);

  useEffect(() => {
    if (hasFailed) return;
    const timer = setTimeout(() => {
      try {
        setLoaded({loadScene, scene: loadScene()});
      } catch (error) {
        reportError(error);
      }
    });
    return () => clearTimeout(timer);
  }, [loadScene, hasFailed, reportError]);

  const scene = loaded?.loadScene === loadScene ? loaded.scene : null;
  return {scene, hasFailed, reportError, retryLoad: () => setHasFailed(false)};
}
