import {useEffect, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {AppText} from '@components/common/AppText';
import {FIGURE_HEIGHT_EM, FIGURE_WIDTH_EM} from './counterMetrics';

const ROLL_DISTANCE_RATIO = 0.3;
const ROLL_SPRING = {duration: 260, dampingRatio: 0.7};

interface RollingNumberProps {
  value: number;
  fontSize: number;
}

export function RollingNumber({value, fontSize}: RollingNumberProps): ReactElement {
  const digits = String(value).split('');
  return (
    <View className="flex-row">
      {digits.map((digit, index) => (
        <RollingDigit key={digits.length - index} digit={digit} value={value} fontSize={fontSize} />
      ))}
    </View>
  );
}

function RollingDigit({digit, value, fontSize}: RollingNumberProps & {digit: string}): ReactElement {
  const previousRef = useRef({digit, value});
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: 1 - 0.8 * Math.abs(offset.get()),
    transform: [{translateY: offset.get() * fontSize * ROLL_DISTANCE_RATIO}],
  }));

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = {digit, value};
    if (digit === previous.digit) return;
    offset.set(Math.sign(value - previous.value));
    // Reanimated skips the spring when the system asks for reduced motion.
    offset.set(withSpring(0, ROLL_SPRING));
  }, [digit, value, offset]);

  return (
    <Animated.View style={style}>
      {/* `fontSize` already fills the available space, and the ratios are those of the Latin typeface. */}
      <AppText
        variant="number"
        language="en"
        allowFontScaling={false}
        className="text-center"
        style={{fontSize, lineHeight: fontSize * FIGURE_HEIGHT_EM, width: fontSize * FIGURE_WIDTH_EM}}>
        {digit}
      </AppText>
    </Animated.View>
  );
}
