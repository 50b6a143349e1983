import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {PillButton} from '@components/common/PillButton';
import {Screen} from '@components/common/Screen';
import {usePastePattern} from '@hooks/chart/usePastePattern';
import type {RootScreenProps} from '@navigation/types';
import {useTheme} from '@providers/ThemeProvider';
import {PastePreview} from './paste/PastePreview';
import {PatternTextEditor} from './paste/PatternTextEditor';

export function PastePatternScreen({route}: RootScreenProps<'PastePattern'>): ReactElement {
  const {t} = useTranslation(['paste', 'common']);
  const {colors} = useTheme();
  const model = usePastePattern(route.params);
  const {isPreviewing, preview, savedName} = model;
  return (
    <>
      {!isPreviewing && <PatternTextEditor {...model} />}
      {isPreviewing && preview && <PastePreview {...model} preview={preview} />}
      {isPreviewing && !preview && (
        <Screen
          title={t('preview')}
          footer={<PillButton label={t('editText')} tone="secondary" onPress={model.closePreview} />}>
          <View className="flex-1 items-center justify-center gap-3 bg-surface p-4">
            <ActivityIndicator color={colors.accent} />
            <AppText color="muted">{t('reading')}</AppText>
          </View>
        </Screen>
      )}
      <ConfirmDialog
        {...model.discardDialog}
        isDestructive
        title={t(savedName ? 'discardChangesTitle' : 'discardTitle')}
        message={t(savedName ? 'discardChangesMessage' : 'discardMessage')}
        confirmLabel={t('common:discard')}
      />
    </>
  );
}
