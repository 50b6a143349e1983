import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import {AppText} from '../common/AppText';

interface StatementRowProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function StatementRow({icon: Icon, title, text}: StatementRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View accessible className="flex-row gap-3 p-4">
      <Icon size={22} color={colors.accent} />
      <View className="flex-1 gap-1">
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="label" color="muted">
          {text}
        </AppText>
      </View>
    </View>
  );
}
