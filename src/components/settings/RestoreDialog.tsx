import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import type {Backup} from '@storage/backup';
import {AppText} from '../common/AppText';
import {Dialog} from '../common/Dialog';
import {ConflictList, type ConflictListProps} from './ConflictList';

export interface RestoreDialogProps {
  prompt: ({backup: Backup} & ConflictListProps) | {error: string} | null;
  onRestore: (backup: Backup) => void;
  onDismiss: () => void;
}

/** Every state renders the same Dialog, because iOS cannot present a Modal while it dismisses another. */
export function RestoreDialog({prompt, onRestore, onDismiss}: RestoreDialogProps): ReactElement | null {
  const {t} = useTranslation(['settings', 'common']);
  const {language} = useTheme();
  if (!prompt) return null;
  if ('error' in prompt) {
    return (
      <Dialog
        isVisible
        hasUserText
        title={t('restore.failedTitle')}
        message={prompt.error}
        buttons={[{label: t('common:ok'), onPress: onDismiss}]}
        onClose={onDismiss}
      />
    );
  }

  const {backup, ...listProps} = prompt;
  const hasConflicts = prompt.conflicts.patterns.size + prompt.conflicts.projects.size > 0;
  return (
    <Dialog
      isVisible
      title={t('restore.title')}
      renderList={hasConflicts ? header => <ConflictList {...listProps} header={header} /> : undefined}
      onClose={onDismiss}
      buttons={[
        {label: t('common:cancel'), tone: 'secondary', onPress: onDismiss},
        {label: t('restore.confirm'), onPress: () => onRestore(backup)},
      ]}>
      <View className="gap-1.5 rounded-xl bg-tint50 px-4 py-3">
        <SummaryRow label={t('restore.date')} value={formatDate(backup.createdAt, language)} />
        <SummaryRow label={t('common:tabs.patterns')} value={Object.keys(backup.records.patterns).length} />
        <SummaryRow label={t('common:tabs.projects')} value={Object.keys(backup.records.projects).length} />
      </View>
      <AppText variant="label" color="muted">
        {t('restore.explanation')}
      </AppText>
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
