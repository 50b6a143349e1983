import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {DeleteDialog} from '@components/common/DeleteDialog';
import {EmptyState} from '@components/common/EmptyState';
import {FLOATING_BUTTON_CLEARANCE, FloatingButton} from '@components/common/FloatingButton';
import {IconButton} from '@components/common/IconButton';
import {PillButton} from '@components/common/PillButton';
import {Screen} from '@components/common/Screen';
import {Sheet} from '@components/common/Sheet';
import {TextField} from '@components/common/TextField';
import {NewPatternForm} from '@components/patterns/NewPatternForm';
import {PatternCard} from '@components/patterns/PatternCard';
import {PatternMenu} from '@components/patterns/PatternMenu';
import {usePatternMenu} from '@hooks/chart/usePatternMenu';
import {usePatterns} from '@hooks/chart/usePatterns';
import type {Pattern} from '@storage/patternsCollection';

export function PatternsScreen(): ReactElement {
  const {t} = useTranslation(['patterns', 'common']);
  const model = usePatterns();
  const {openMenu, menuProps} = usePatternMenu();

  function openPatternMenu(pattern: Pattern): void {
    openMenu(pattern, {
      label: t('common:delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => model.setPatternToDelete(pattern),
    });
  }

  return (
    <Screen
      isTab
      title={t('common:tabs.patterns')}
      actions={
        model.hasPatterns && (
          <IconButton icon={ClipboardPaste} label={t('paste')} onPress={model.openPasteScreen} />
        )
      }>
      {model.hasPatterns ? (
        <>
          {model.isSearchable && (
            <TextField
              label={t('search')}
              placeholder={t('search')}
              isLabelHidden
              icon={Search}
              inputMode="search"
              value={model.query}
              onChangeText={model.setQuery}
              className="w-full max-w-2xl self-center px-4 pt-4"
            />
          )}
          <FlatList
            data={model.matchingPatterns}
            keyExtractor={pattern => pattern.id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            windowSize={5}
            contentContainerStyle={{paddingBottom: FLOATING_BUTTON_CLEARANCE}}
            ListEmptyComponent={<EmptyState illustration="yarn" title={t('noMatches')} />}
            renderItem={({item}) => (
              <View className="w-full max-w-2xl self-center px-4 pt-4">
                <PatternCard
                  pattern={item}
                  onOpen={model.openEditor}
                  onOpenMenu={openPatternMenu}
                  onDelete={model.setPatternToDelete}
                />
              </View>
            )}
          />
          <FloatingButton label={t('new')} onPress={() => model.setIsCreating(true)} />
        </>
      ) : (
        <EmptyState
          illustration="swatch"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{label: t('new'), icon: Plus, onPress: () => model.setIsCreating(true)}}>
          <PillButton
            label={t('paste')}
            icon={ClipboardPaste}
            tone="secondary"
            className="px-6"
            onPress={model.openPasteScreen}
          />
        </EmptyState>
      )}
      <Sheet isForm isVisible={model.isCreating} title={t('new')} onClose={() => model.setIsCreating(false)}>
        <NewPatternForm onSubmit={model.createBlankPattern} onPaste={model.openPasteScreen} />
      </Sheet>
      <PatternMenu {...menuProps} />
      {model.patternToDelete && (
        <DeleteDialog
          name={model.patternToDelete.name}
          message={t('deleteMessage')}
          onDelete={model.confirmDeletion}
          onClose={() => model.setPatternToDelete(null)}
        />
      )}
    </Screen>
  );
}
