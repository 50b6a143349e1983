import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';

/** Less hidden height than this, in dp, is only line spacing. */
const MIN_HIDDEN_HEIGHT = 4;

interface CaptionViewProps {
  caption: string;
  notes: string[];
  hasSmallText: boolean;
}

/** Fills its parent. While there is more text below, its bottom edge fades and shows an arrow. */
export function CaptionView({caption, notes, hasSmallText}: CaptionViewProps): ReactElement {
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  return (
    <View className="flex-1">
      <ScrollView
        testID="caption"
        nestedScrollEnabled
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, newHeight) => setContentHeight(newHeight)}
        onScroll={event => setScrollOffset(event.nativeEvent.contentOffset.y)}>
        <AppText variant={hasSmallText ? 'label' : 'body'}>{caption}</AppText>
        {notes.map(note => (
          <AppText key={note} variant="caption" color="muted">
            {note}
          </AppText>
        ))}
      </ScrollView>
      {contentHeight - scrollOffset - height > MIN_HIDDEN_HEIGHT && <OverflowIndicator />}
    </View>
  );
}

function OverflowIndicator(): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      testID="caption-overflow"
      className="absolute inset-x-0 bottom-0 h-5 items-end"
      style={{pointerEvents: 'none'}}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="captionFade" x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.75" stopColor={colors.surface} stopOpacity={0} />
            <Stop offset="0.9" stopColor={colors.surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#captionFade)" />
      </Svg>
      <View>
        <ChevronsDown size={20} color={colors.accent} />
      </View>
    </View>
  );
}
