import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from './Card';

/** A card of rows separated by rules. */
export function RowGroup({children}: PropsWithChildren): ReactElement {
  return (
    <Card className="p-0">
      {/* The negative margin clips the first row's rule. */}
      <View className="-mt-px">
        {Children.map(children, row => row && <View className="border-t border-border">{row}</View>)}
      </View>
    </Card>
  );
}
