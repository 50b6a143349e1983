import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from './hooks';
import type {RootState} from './store';

/** Keeps its last value while the screen is covered, since covered screens stay mounted and would re-render. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
