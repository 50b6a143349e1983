import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {IconButton} from '@components/common/IconButton';
import {ListCard} from '@components/common/ListCard';
import {SwipeToDelete} from '@components/common/SwipeToDelete';
import {PatternThumbnail} from '@components/patterns/PatternThumbnail';
import {formatDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import {getProjectProgress} from '@store/projects/progress';
import type {ProjectSummary} from '@store/projects/summary';
import {formatPartTitle, formatStatus, hasSeveralParts} from './statusText';

const PICTURE_SIZE = 52;

interface ProjectCardProps {
  summary: ProjectSummary;
  onOpen: () => void;
  onShowMenu: () => void;
  onDelete: () => void;
}

export function ProjectCard({summary, onOpen, onShowMenu, onDelete}: ProjectCardProps): ReactElement {
  const {t} = useTranslation('projects');
  const {t: tCommon} = useTranslation();
  const {language} = useTheme();
  const {project, pattern, part} = summary;
  const {finishedAt} = project;
  const progress = finishedAt === null ? getProjectProgress(project, pattern) : 1;
  const secondaryColor = progress === 1 ? 'onPrimary' : 'muted';

  function formatDetail(): string | undefined {
    if (finishedAt !== null)
      return t('list.finishedOn', {date: formatDate(new Date(finishedAt).toISOString(), language)});
    if (hasSeveralParts(summary)) return formatPartTitle(t, summary, part);
    return pattern?.name === project.name ? undefined : pattern?.name;
  }

  const detail = formatDetail();
  return (
    <View className="w-full max-w-2xl self-center px-4 pt-4">
      <SwipeToDelete testID={`project-${project.id}`} onDelete={onDelete}>
        <ListCard
          title={project.name}
          caption={formatStatus(t, summary)}
          value={String(part.currentRow)}
          progress={progress}
          leading={
            pattern ? (
              <PatternThumbnail pattern={pattern} size={PICTURE_SIZE} />
            ) : (
              progress === 1 && <CompletionBadge />
            )
          }
          onPress={onOpen}
          trailing={
            <IconButton
              icon={EllipsisVertical}
              color={secondaryColor}
              label={tCommon('optionsFor', {name: project.name})}
              onPress={onShowMenu}
            />
          }>
          {detail ? (
            <AppText variant="label" color={secondaryColor} isUserText numberOfLines={1}>
              {detail}
            </AppText>
          ) : null}
        </ListCard>
      </SwipeToDelete>
    </View>
  );
}

function CompletionBadge(): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      className="items-center justify-center rounded-xl bg-tint50"
      style={{width: PICTURE_SIZE, height: PICTURE_SIZE}}>
      <PartyPopper size={24} color={colors.accent} />
    </View>
  );
}
