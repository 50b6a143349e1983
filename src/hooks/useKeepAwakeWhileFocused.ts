import {useIsFocused} from '@react-navigation/native';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {useEffect, useId} from 'react';

export function useKeepAwakeWhileFocused(isEnabled = true): void {
  const tag = useId();
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) return;
    // Both calls reject on Android once the activity is destroyed. The screen then sleeps as usual.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  }, [isActive, tag]);
}
