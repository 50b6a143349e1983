import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '@store/hooks';
import {selectUnreadableRecords} from '@store/storageStatusSlice';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {describeUnreadableRecords} from './describeUnreadableRecords';

export function UnreadableRecordsCard(): ReactElement | null {
  const {t} = useTranslation('settings');
  const records = useAppSelector(selectUnreadableRecords);
  if (records.length === 0) return null;
  return (
    <Card className="gap-1 bg-errorSurface">
      <AppText weight="semibold" color="error">
        {t('unreadable.title')}
      </AppText>
      <AppText variant="label" isUserText>
        {describeUnreadableRecords(records, t)}
      </AppText>
    </Card>
  );
}
