import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {IconButton} from '@components/common/IconButton';
import {ListCard} from '@components/common/ListCard';
import {SwipeToDelete} from '@components/common/SwipeToDelete';
import {useTheme} from '@providers/ThemeProvider';
import type {ProjectSummary} from '@store/projects/summary';
import {formatStatus} from './statusText';

interface ProjectCardProps {
  summary: ProjectSummary;
  onOpen: () => void;
  onShowMenu: () => void;
  onDelete: () => void;
}

export function ProjectCard({summary, onOpen, onShowMenu, onDelete}: ProjectCardProps): ReactElement {
  const {t} = useTranslation('projects');
  const {t: tCommon} = useTranslation();
  const {project, pattern, position} = summary;
  const secondaryColor = position.isComplete ? 'onPrimary' : 'muted';
  return (
    <View className="w-full max-w-2xl self-center px-4 pt-4">
      <SwipeToDelete testID={`project-${project.id}`} onDelete={onDelete}>
        <ListCard
          title={project.name}
          caption={formatStatus(t, position)}
          value={String(project.currentRow)}
          progress={position.progress}
          leading={position.isComplete && <CompletionBadge />}
          onPress={onOpen}
          trailing={
            <IconButton
              icon={EllipsisVertical}

              color={secondaryColor}
              label={tCommon('optionsFor', {name: project.name})}
              onPress={onShowMenu}
            />
          }>
          {pattern && pattern.name !== project.name && (
            <AppText variant="label" color={secondaryColor} isUserText numberOfLines={1}>
              {pattern.name}
            </AppText>
          )}
        </ListCard>
      </SwipeToDelete>
    </View>
  );
}

function CompletionBadge(): ReactElement {
  const {colors} = useTheme();
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-surface">
      <PartyPopper size={22} color={colors.accent} />
    </View>
  );
}
