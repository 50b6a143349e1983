import type {LucideIcon} from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import {CircleButton} from './CircleButton';

/** The bottom padding, in dp, that lets a list's last item scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 104;

interface FloatingButtonProps {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function FloatingButton({label, icon = Plus, onPress}: FloatingButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      className="absolute bottom-5 right-5 rounded-full bg-surface"
      style={{boxShadow: `0 4px 14px ${colors.shadow}`}}>
      <CircleButton icon={icon} label={label} tone="secondary" size={64} onPress={onPress} />
    </View>
  );
}
