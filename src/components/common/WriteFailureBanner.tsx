import {useIsFocused} from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {flushWrites} from '@store/persistenceActions';
import {selectHasWriteFailure} from '@store/storageStatusSlice';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useAnnouncement} from './useAnnouncement';

/** Visible for as long as the state holds a change that storage refused. */
export function WriteFailureBanner(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasWriteFailure = useAppSelector(selectHasWriteFailure);
  const isFocused = useIsFocused();
  useAnnouncement(hasWriteFailure && isFocused ? t('writeFailure') : null);
  if (!hasWriteFailure) return null;
  return (
    <View className="flex-row items-center justify-center gap-2 bg-error py-2 pl-4 pr-1.5">
      <AppText
        role="alert"

        variant="label"
        weight="semibold"
        color="onError"
        maxFontSizeMultiplier={1.5}
        className="shrink">
        {t('writeFailure')}
      </AppText>
      <IconButton
        icon={RotateCw}
        color="onError"
        label={t('retry')}
        onPress={() => dispatch(flushWrites())}
      />
    </View>
  );
}
