import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '@components/common/Chip';
import {IconButton} from '@components/common/IconButton';
import {TextField} from '@components/common/TextField';
import {LESSON_KINDS, type LessonKind} from '@lessons/catalog';
import {ChipRow} from './ChipRow';

interface LearnToolbarProps {
  /** The search field replaces the section chips unless this is null. */
  query: string | null;
  onChangeQuery: (query: string | null) => void;
  kind: LessonKind;
  onSelectKind: (kind: LessonKind) => void;
}

export function LearnToolbar({query, onChangeQuery, kind, onSelectKind}: LearnToolbarProps): ReactElement {
  const {t} = useTranslation('learn');
  return (
    <View className="border-b border-border bg-surface py-1">
      {query === null ? (
        <ChipRow>
          {LESSON_KINDS.map(option => (
            <Chip
              key={option}
              label={t(`kinds.${option}`)}
              isSelected={option === kind}
              onPress={() => onSelectKind(option)}
            />
          ))}
        </ChipRow>
      ) : (
        <TextField
          autoFocus
          isLabelHidden
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          icon={Search}
          label={t('search.label')}
          placeholder={t('search.label')}
          value={query}
          onChangeText={onChangeQuery}
          trailing={
            <IconButton
              icon={X}
              color="muted"
              label={t('search.clear')}
              onPress={() => onChangeQuery(null)}
            />
          }
          className="px-4 py-1"
        />
      )}
    </View>
  );
}
