import type {ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getCounterArrangement} from './counterMetrics';

/** In dp. In a shorter window, a side column has room for the row or the notes, not both. */
const MIN_HEIGHT_FOR_CARD_AND_NOTES = 600;
/** Relative to the tools' factor of 1, so that they scroll only once the card has its minimum height. */
const CARD_SHRINK_FACTOR = 1000;

interface CounterLayoutProps {
  /** Fills the background of `face`. */
  zones: ReactNode;
  face: ReactNode;
  card: ReactNode;
  /** In dp at the default text size. It must not depend on the row, or a count would move the zones. */
  cardHeight: number;
  tools: ReactNode;
  /** Shown only beside the counter, where it takes no space from the zones. */
  notes: ReactNode;
  panelBar: ReactNode;
}

export function CounterLayout({
  zones,
  face,
  card,
  cardHeight,
  tools,
  notes,
  panelBar,
}: CounterLayoutProps): ReactElement {
  const {left, right, bottom} = useSafeAreaInsets();
  const dimensions = useWindowDimensions();
  const arrangement = getCounterArrangement(dimensions);
  const padding = {paddingLeft: left, paddingRight: right, paddingBottom: bottom};

  // Only the tint continues behind the cards: VoiceOver activates a zone by touching its center.
  const counter = (
    <>
      <View className="absolute bottom-0 left-[37%] right-0 top-0 bg-tint100" />
      <View className="min-h-32 flex-1">
        {zones}
        {face}
      </View>
    </>
  );

  if (arrangement === 'sideBySide') {
    return (
      <View className="flex-1 flex-row bg-surface" style={padding}>
        <View className="w-80 border-r border-border bg-page">
          <View className="flex-1 gap-2 p-3">
            {card}
            {(!card || dimensions.height >= MIN_HEIGHT_FOR_CARD_AND_NOTES) && (
              <ScrollView style={{flex: 1}}>{notes}</ScrollView>
            )}
          </View>
          {panelBar}
        </View>
        <View className="flex-1">
          {counter}
          {tools}
        </View>
      </View>
    );
  }

  return (
    <View className="flex-1 bg-surface" style={padding}>
      <View className="flex-1">
        {counter}
        {card && (
          <View
            className="max-h-[62%] min-h-20 w-full max-w-2xl self-center px-3 pb-2"
            style={{height: cardHeight * dimensions.fontScale, flexShrink: CARD_SHRINK_FACTOR}}>
            {card}
          </View>
        )}
        {tools && (
          <ScrollView alwaysBounceVertical={false} style={{flexGrow: 0}}>
            {tools}
          </ScrollView>
        )}
      </View>
      {arrangement === 'stacked' && panelBar}
    </View>
  );
}
