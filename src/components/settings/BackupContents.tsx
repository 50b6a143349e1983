import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import type {Backup} from '@storage/backup';
import {AppText} from '../common/AppText';

export function BackupContents({backup}: {backup: Backup}): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {language} = useTheme();
  return (
    <View className="gap-3">
      <View className="gap-1.5 rounded-xl bg-tint50 px-4 py-3">
        <SummaryRow label={t('restore.date')} value={formatDate(backup.createdAt, language)} />
        <SummaryRow label={t('common:tabs.patterns')} value={Object.keys(backup.records.patterns).length} />
        <SummaryRow label={t('common:tabs.projects')} value={Object.keys(backup.records.projects).length} />
      </View>
      <AppText variant="label" color="muted">
        {t('restore.explanation')}
      </AppText>
    </View>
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
