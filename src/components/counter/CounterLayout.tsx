import type {ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getCounterArrangement} from './counterMetrics';

/** In dp. In a shorter window, a side column has room for the row or the notes, not both. */
const MIN_HEIGHT_FOR_CARD_AND_NOTES = 600;

interface CounterLayoutProps {
  /** Fills the background, behind `face` and a stacked `card`. */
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
          {tools}
          {panelBar}
        </View>
        <View className="flex-1">
          {zones}
          {face}
        </View>
      </View>
    );
  }

  return (
    <View className="flex-1 bg-surface" style={padding}>
      <View className="flex-1">
        {zones}
        {face}
        {card && (
          <View
            className="max-h-[62%] w-full max-w-2xl shrink self-center px-3 pb-2"
            style={{height: cardHeight * dimensions.fontScale}}>
            {card}
          </View>
        )}
        {tools}
      </View>
      {arrangement === 'stacked' && panelBar}
    </View>
  );
}
