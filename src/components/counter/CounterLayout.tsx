import type {ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getCounterArrangement} from './counterMetrics';

interface CounterLayoutProps {
  /** Fills the background, behind `face` and any stacked `cards`. */
  zones: ReactNode;
  face: ReactNode;
  cards: ReactNode;
  /** Stays in reach while `cards` scroll, unless the window is too short for both. */
  tools: ReactNode;
  /** Shown only beside the counter, where it takes no space from the zones. */
  notes: ReactNode;
  panelBar: ReactNode;
}

export function CounterLayout({
  zones,
  face,
  cards,
  tools,
  notes,
  panelBar,
}: CounterLayoutProps): ReactElement {
  const {left, right, bottom} = useSafeAreaInsets();
  const arrangement = getCounterArrangement(useWindowDimensions());
  const padding = {paddingLeft: left, paddingRight: right, paddingBottom: bottom};

  if (arrangement === 'sideBySide') {
    return (
      <View className="flex-1 flex-row bg-surface" style={padding}>
        <View className="w-80 border-r border-border bg-page">
          <ScrollView>
            <View className="gap-2 p-3">
              {cards}
              {notes}
            </View>
          </ScrollView>
          {tools && <View className="border-t border-border pt-2">{tools}</View>}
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
        <ScrollView alwaysBounceVertical={false} style={{flexGrow: 0, maxHeight: '64%'}}>
          <View className="w-full max-w-2xl gap-2 self-center px-3 pb-2">{cards}</View>
          {arrangement === 'compact' && tools}
        </ScrollView>
        {arrangement === 'stacked' && tools}
      </View>
      {arrangement === 'stacked' && panelBar}
    </View>
  );
}
