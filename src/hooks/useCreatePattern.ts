import {useNavigation} from '@react-navigation/native';
import {randomUUID} from 'expo-crypto';
import type {RootNavigation} from '@navigation/types';
import {useAppDispatch} from '@store/hooks';
import {patternCreated, type PatternFields} from '@store/patternsSlice';

/** The returned function stores a new pattern and opens its editor, above or in place of this screen. */
export function useCreatePattern(transition: 'push' | 'replace' = 'push'): (fields: PatternFields) => void {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  return fields => {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (!navigation.isFocused()) return;
    const patternId = randomUUID();
    dispatch(patternCreated({...fields, id: patternId}));
    navigation[transition]('ChartEditor', {patternId});
  };
}
