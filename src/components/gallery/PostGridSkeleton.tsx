import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';
import {Card} from '../common/Card';
import {useColumnCount} from '@components/common/useColumnCount';

const ROW_COUNT = 3;

export function PostGridSkeleton(): ReactElement {
  const {t} = useTranslation();
  const columnCount = useColumnCount();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true)), [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="flex-1 overflow-hidden">
      <Animated.View style={pulseStyle}>
        <View className="flex-row flex-wrap p-2.5">
          {Array.from({length: ROW_COUNT * columnCount}, (_, index) => (
            <View key={index} style={{width: `${100 / columnCount}%`}}>
              <Card className="m-1.5 p-0">
                <View className="aspect-square bg-border" />
                <View className="gap-2.5 px-3 py-4">
                  <View className="h-3 rounded-full bg-border" />
                  <View className="h-3 w-1/2 rounded-full bg-border" />
                </View>
              </Card>
            </View>
          ))}
        </View>
      </Animated.View>
    </View>
  );
}
