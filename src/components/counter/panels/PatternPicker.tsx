import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/common/AppText';
import {useIgnoreSecondTap} from '@components/common/DoubleTapGuard';
import {RowGroup} from '@components/common/RowGroup';
import {Section} from '@components/common/Section';
import {TextField} from '@components/common/TextField';
import {filterByName} from '@i18n/searchText';
import type {Pattern} from '@storage/patternsCollection';
import {useAppSelector} from '@store/hooks';
import {selectPatterns} from '@store/patternsSlice';
import {PatternRow} from './PatternRow';

// A sheet does not virtualize its content, so older patterns are reached by searching.
const MAX_SHOWN_COUNT = 12;

interface PatternPickerProps {
  selectedId: string | null;
  onSelect: (pattern: Pattern) => void;
}

export function PatternPicker({selectedId, onSelect}: PatternPickerProps): ReactElement {
  const {t} = useTranslation('projects');
  const patterns = useAppSelector(selectPatterns);
  const [query, setQuery] = useState('');
  const shownPatterns = filterByName(patterns, query).slice(0, MAX_SHOWN_COUNT);
  const ignoreSecondTap = useIgnoreSecondTap();

  function selectPattern(pattern: Pattern): void {
    ignoreSecondTap();
    onSelect(pattern);
  }

  return (
    <Section title={t('pattern.link')}>
      {patterns.length === 0 && (
        <AppText color="muted" className="px-1">
          {t('pattern.none')}
        </AppText>
      )}
      {patterns.length > MAX_SHOWN_COUNT && (
        <TextField
          isLabelHidden
          icon={Search}
          label={t('pattern.search')}
          placeholder={t('pattern.search')}
          hint={t('pattern.shown', {shown: shownPatterns.length, total: patterns.length})}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {shownPatterns.length > 0 && (
        <RowGroup>
          {shownPatterns.map(pattern => (
            <PatternRow
              key={pattern.id}
              pattern={pattern}
              isSelected={pattern.id === selectedId}
              onPress={() => selectPattern(pattern)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
