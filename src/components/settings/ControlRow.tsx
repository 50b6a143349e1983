import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../common/AppText';

interface ControlRowProps {
  label: string;
  description?: string;
  children: ReactNode;
}

/** A row of a RowGroup whose control takes the full width below its label. */
export function ControlRow({label, description, children}: ControlRowProps): ReactElement {
  return (
    <View className="gap-2.5 px-4 pb-4 pt-3.5">
      <View>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="label" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
