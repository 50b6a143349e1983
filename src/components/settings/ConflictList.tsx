import {useCallback, useMemo, type Dispatch, type ReactElement, type SetStateAction} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {
  getChoice,
  RESTORE_CHOICES,
  type Conflict,
  type Conflicts,
  type RestoreChoice,
  type RestoreChoices,
} from '@store/restore/conflicts';
import type {PatternDependents} from '@store/restore/patternDependents';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {ConflictCard} from './ConflictCard';

const MIN_COUNT_FOR_BULK_CHOICE = 3;

export interface ConflictListProps {
  conflicts: Conflicts;
  choices: RestoreChoices;
  dependentsByPatternId: ReadonlyMap<string, PatternDependents>;
  onChangeChoices: Dispatch<SetStateAction<RestoreChoices>>;
}

export function ConflictList({
  header,
  footer,
  conflicts,
  choices,
  dependentsByPatternId,
  onChangeChoices,
}: ConflictListProps & {header: ReactElement; footer: ReactElement}): ReactElement {
  const {t} = useTranslation('settings');
  const items = useMemo<Conflict[]>(
    () => [...conflicts.projects.values(), ...conflicts.patterns.values()],
    [conflicts],
  );
  const chooseOne = useCallback(
    (key: string, choice: RestoreChoice) => onChangeChoices(previous => ({...previous, [key]: choice})),
    [onChangeChoices],
  );

  return (
    <FlatList
      data={items}
      extraData={choices}
      initialNumToRender={4}
      windowSize={7}
      bounces={false}
      contentContainerStyle={{padding: 20, gap: 12}}
      ListHeaderComponent={
        <View className="gap-1">
          {header}
          <View>
            <AppText color="muted">{t('restore.conflictCount', {count: items.length})}</AppText>
            {items.length >= MIN_COUNT_FOR_BULK_CHOICE && (
              <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
                <AppText variant="label" color="muted" className="w-full">
                  {t('restore.chooseAll')}
                </AppText>
                <Chip
                  label={t('restore.choices.newer')}
                  isSelected={Object.keys(choices).length === 0}
                  onPress={() => onChangeChoices({})}
                />
                {RESTORE_CHOICES.map(choice => (
                  <Chip
                    key={choice}
                    label={t(`restore.choices.${choice}`)}
                    isSelected={items.every(({key}) => choices[key] === choice)}
                    onPress={() => onChangeChoices(Object.fromEntries(items.map(({key}) => [key, choice])))}
                  />
                ))}
              </View>
            )}
          </View>
        </View>
      }
      ListFooterComponent={footer}
      renderItem={({item}) => (
        <ConflictCard
          conflict={item}
          choice={getChoice(item, choices)}
          dependents={
            item.collectionName === 'patterns' ? dependentsByPatternId.get(item.backup.id) : undefined
          }
          onChoose={chooseOne}
        />
      )}
    />
  );
}
