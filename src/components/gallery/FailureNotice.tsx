import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import type {GalleryFailure} from '@services/gallery/GalleryError';
import {AppText} from '../common/AppText';
import {useAnnouncement} from '../common/useAnnouncement';
import {PINNED_FONT_SCALE} from './FormMessage';
import {useFailureText} from './useFailureText';

/** Describes a failure beside posts that stay on screen. */
export function FailureNotice({failure}: {failure: GalleryFailure}): ReactElement {
  const {colors} = useTheme();
  const {title, message} = useFailureText(failure);
  useAnnouncement(message);
  return (
    <View accessible role="alert" className="flex-row items-center gap-3 p-1">
      <View>
        <CloudOff size={24} color={colors.accent} />
      </View>
      <View className="shrink">
        <AppText variant="label" weight="semibold" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
          {message}
        </AppText>
      </View>
    </View>
  );
}
