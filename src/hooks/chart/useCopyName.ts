import {MAX_PATTERN_NAME_LENGTH} from '@chart/limits';
import {formatCopyName} from '@i18n/formatCopyName';
import {useTheme} from '@providers/ThemeProvider';
import type {Pattern} from '@storage/patternsCollection';
import {useAppStore} from '@store/hooks';

/** Returns a function that gives a copy of a pattern a name that no other pattern has. */
export function useCopyName(): (pattern: Pattern) => string {
  const {language} = useTheme();
  const store = useAppStore();
  return pattern => {
    const existingNames = Object.values(store.getState().patterns).map(({name}) => name);
    return formatCopyName(pattern.name, language, MAX_PATTERN_NAME_LENGTH, existingNames);
  };
}
