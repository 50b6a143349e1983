import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import type {Backup} from '@storage/backup';
import type {RestoreSummary} from '@storage/summarizeRestore';
import {AppText} from '../common/AppText';
import {Dialog} from '../common/Dialog';

export type RestorePrompt = {backup: Backup; summary: RestoreSummary} | {error: string};

export interface RestoreDialogProps {
  prompt: RestorePrompt | null;
  onRestore: (backup: Backup) => void;
  onDismiss: () => void;
}

/** Both states render the same Dialog, because iOS cannot present a Modal while it dismisses another. */
export function RestoreDialog({prompt, onRestore, onDismiss}: RestoreDialogProps): ReactElement | null {
  const {t} = useTranslation(['settings', 'common']);
  const {language} = useTheme();
  if (!prompt) return null;
  if ('error' in prompt) {
    return (
      <Dialog
        isVisible
        title={t('restore.failedTitle')}
        message={prompt.error}
        buttons={[{label: t('common:ok'), onPress: onDismiss}]}
        onClose={onDismiss}
      />
    );
  }

  const {backup, summary} = prompt;
  return (
    <Dialog
      isVisible
      title={t('restore.title')}
      onClose={onDismiss}
      buttons={[
        {label: t('common:cancel'), tone: 'secondary', onPress: onDismiss},
        {label: t('restore.confirm'), onPress: () => onRestore(backup)},
      ]}>
      <View className="gap-1.5 rounded-xl bg-tint50 px-4 py-3">
        <SummaryRow label={t('restore.date')} value={formatDate(backup.createdAt, language)} />
        <SummaryRow label={t('common:tabs.patterns')} value={summary.patternCount} />
        <SummaryRow label={t('common:tabs.projects')} value={summary.projectCount} />
      </View>
      <AppText variant="label" color="muted">
        {t('restore.explanation')}
      </AppText>
      {summary.replacedCount > 0 && (
        <AppText variant="label" weight="semibold" color="error">
          {t('restore.replaced', {count: summary.replacedCount})}
        </AppText>
      )}
    </Dialog>
  );
}

function SummaryRow({label, value}: {label: string; value: string | number}): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="flex-row flex-wrap justify-between gap-x-3">
      <AppText color="muted">{label}</AppText>
      <AppText weight="semibold">{value}</AppText>
    </View>
  );
}
