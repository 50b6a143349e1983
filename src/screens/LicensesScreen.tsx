import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import licenses from '@assets/licenses.json';
import {AppText} from '@components/common/AppText';
import {ListRow} from '@components/common/ListRow';
import {Screen} from '@components/common/Screen';

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Screen title={t('licenses')}>
      <FlatList
        data={licenses}
        extraData={expandedName}
        keyExtractor={({name}) => name}
        renderItem={({item: {name, license, text}}) => {
          const isExpanded = name === expandedName;
          return (
            <View className="w-full max-w-2xl self-center border-b border-border bg-surface">
              <ListRow
                label={name}
                description={license}
                aria-expanded={isExpanded}
                hasChevron={!isExpanded}
                onPress={() => setExpandedName(isExpanded ? null : name)}
              />
              {isExpanded && (
                <AppText variant="caption" color="muted" isUserText selectable className="px-4 pb-4">
                  {text}
                </AppText>
              )}
            </View>
          );
        }}
      />
    </Screen>
  );
}
