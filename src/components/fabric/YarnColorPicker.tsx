import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {mergeClasses} from '@styles/mergeClasses';
import {YARN_COLORS, type YarnColorName} from '@styles/sceneColors';
import {YarnDot} from './YarnDot';

const COLOR_NAMES = Object.keys(YARN_COLORS) as YarnColorName[];
const SWATCH_SIZE = 44;
const MARGIN = 12;

interface YarnColorPickerProps {
  /** A CSS hex color. */
  value: string;
  rowCount: number;
  onChange: (color: string) => void;
}

/** Scrolls horizontally, and starts with `value` in view. */
export function YarnColorPicker({value, rowCount, onChange}: YarnColorPickerProps): ReactElement {
  const {t} = useTranslation('fabric');
  const scrollRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(0);
  // The last visible column is cut in half, which shows that the list scrolls.
  const columnWidth = Math.max(
    visibleWidth / (Math.floor(visibleWidth / SWATCH_SIZE - 0.5) + 0.5),
    SWATCH_SIZE,
  );

  function centerSelection(): void {
    const columnIndex = Math.floor(COLOR_NAMES.findIndex(name => YARN_COLORS[name] === value) / rowCount);
    const hiddenCount = Math.max(columnIndex - Math.floor(visibleWidth / columnWidth / 2), 0);
    scrollRef.current?.scrollTo({x: hiddenCount * columnWidth, animated: false});
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={event => setVisibleWidth(event.nativeEvent.layout.width - MARGIN)}
      onContentSizeChange={centerSelection}>
      <View
        role="radiogroup"
        aria-label={t('yarnColor')}
        className="flex-wrap content-around"
        style={{
          width: Math.ceil(COLOR_NAMES.length / rowCount) * columnWidth,
          marginHorizontal: MARGIN,
          height: rowCount * SWATCH_SIZE,
        }}>
        {COLOR_NAMES.map(name => (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={YARN_COLORS[name] === value}
            onPress={() => onChange(YARN_COLORS[name])}
            className={mergeClasses(
              'h-11 w-11 items-center justify-center rounded-full border-2 active:opacity-70',
              YARN_COLORS[name] === value ? 'border-accent' : 'border-transparent',
            )}>
            <YarnDot color={YARN_COLORS[name]} size={34} />
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}
