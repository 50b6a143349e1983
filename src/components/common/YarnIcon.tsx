import type {LucideIcon, LucideProps} from 'lucide-react-native';
import {forwardRef} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

/** A ball of yarn on lucide's 24-unit grid. lucide has no such icon. */
export const YarnIcon: LucideIcon = forwardRef<Svg, LucideProps>(function YarnIcon({size = 24, color}, ref) {
  return (
    <Svg
      ref={ref}
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Circle cx={11} cy={12} r={9.5} />
      <Path d="M2 15Q6 7 13.6 2.9M5.2 19.5Q9.6 10.6 18.3 5.9M4 5.6L7.6 7.4M9.3 13.2Q12.6 16.4 13.4 21.2M12.9 9.6Q17.2 13 18.6 17.7M11 21.5H22.5" />
    </Svg>
  );
});
