import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {SCENE_COLORS} from '@styles/sceneColors';

/** Covers its parent. */
export function SceneLoading(): ReactElement {
  const {t} = useTranslation('player');
  return (
    <View
      className="absolute inset-0 items-center justify-center gap-3"
      style={{backgroundColor: SCENE_COLORS.backgroundEdge}}>
      <ActivityIndicator size="large" color={SCENE_COLORS.yarn} aria-hidden />
      <AppText variant="label" color="onOverlay">
        {t('loading')}
      </AppText>
    </View>
  );
}
