import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';

/** Returns false while another screen covers this one or AppState is not `active`. */
export function useScreenVisibility(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  // Only the focused screen listens to AppState, so a change does not render the screens below it.
  useFocusEffect(
    useCallback(() => {
      setIsVisible(AppState.currentState === 'active');
      const listener = AppState.addEventListener('change', status => setIsVisible(status === 'active'));
      return () => {
        listener.remove();
        setIsVisible(false);
      };
    }, []),
  );

  return isVisible;
}
