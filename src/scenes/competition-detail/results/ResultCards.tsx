import {areResultsFinal, type TeamRanking} from '@chalkmark/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Medal from 'lucide-react-native/icons/medal';
import type {PropsWithChildren, ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {ProgressBar} from 'components/ProgressBar';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {StatusPill} from 'components/StatusPill';
import {Switch} from 'components/Switch';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import type {CategoryProgress} from './categoryProgress';
import {createStyles} from './styles';
import {UnfinishedRoutines} from './UnfinishedRoutines';
import type {ResultsViewModel} from './useResultsViewModel';

const MAX_PREVIEW_COUNT = 3;

interface CardProps {
  viewModel: ResultsViewModel;
}

function CardHeading({
  title,
  subtitle,
  children,
}: PropsWithChildren<{title: string; subtitle: string}>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Row canWrap>
      <Stack gap="none" style={styles.heading}>
        <Text variant="subtitle" headingLevel={3}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

function CardActions({
  rankingId,
  viewModel,
  children,
}: PropsWithChildren<CardProps & {rankingId: string}>): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  if (viewModel.status === 'draft') {
    return null;
  }
  return (
    <Row canWrap>
      <Button
        isCompact
        icon={ListOrdered}
        label={t('rankings.title')}
        onPress={() => viewModel.openRankings(rankingId)}
        style={styles.link}
      />
      <Button
        isCompact
        icon={Medal}
        label={t('awards.title')}
        onPress={() => viewModel.openAwards(rankingId)}
        style={styles.link}
      />
      {children}
    </Row>
  );
}

export function CategoryCard({
  progress,
  viewModel,
}: CardProps & {progress: CategoryProgress}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {category, gymnastCount, routineCount, unfinishedRoutines} = progress;
  const unfinishedCount = unfinishedRoutines.length;
  const isFinished = unfinishedCount === 0;
  const isUnderReview = unfinishedRoutines.some(
    ({cause}) => cause === 'underReview',
  );
  const isLive = viewModel.status === 'live';
  const isClosed = viewModel.status === 'closed';
  // Routines that have not started are normal during the competition, so only the last few are named.
  const previewRoutines = unfinishedRoutines
    .slice(0, MAX_PREVIEW_COUNT)
    .filter(
      ({cause}) =>
        cause !== 'notStarted' || unfinishedCount <= MAX_PREVIEW_COUNT,
    );
  const openFinalise = (): void =>
    viewModel.openDialog('finalise', category.id);
  return (
    <Card
      role="group"
      aria-label={category.name}
      tone={category.isFinal ? 'gold' : undefined}>
      <CardHeading
        title={category.name}
        subtitle={t('common.gymnastCount', {count: gymnastCount})}>
        <StatusPill
          status={
            areResultsFinal(viewModel.status, [category], isUnderReview)
              ? 'final'
              : 'provisional'
          }
        />
      </CardHeading>
      <ProgressBar
        label={t('results.progress')}
        value={routineCount - unfinishedCount}
        max={routineCount}
      />
      {isLive && !isFinished && (
        <Card variant="raised" padding="none" gap="none">
          <UnfinishedRoutines
            routines={previewRoutines}
            onOpenRoutine={viewModel.openRoutine}
          />
          {unfinishedCount > previewRoutines.length && (
            <ListRow
              variant="plain"
              title={t('results.unfinished.showAll', {count: unfinishedCount})}
              onPress={openFinalise}
            />
          )}
        </Card>
      )}
      {!isClosed && (
        <Switch
          label={t('results.holdBack.label')}
          hint={category.isHeldBack ? t('results.holdBack.hint') : undefined}
          value={category.isHeldBack}
          onChange={isHeldBack =>
            viewModel.setHeldBack(category.id, isHeldBack)
          }
        />
      )}
      <CardActions rankingId={category.id} viewModel={viewModel}>
        {isLive &&
          (category.isFinal ? (
            <Button
              isCompact
              icon={LockOpen}
              label={t('results.reopen.action')}
              onPress={() => viewModel.openDialog('reopen', category.id)}
              style={styles.mainAction}
            />
          ) : (
            <Button
              isCompact
              icon={BadgeCheck}
              variant={isFinished && routineCount > 0 ? 'primary' : 'secondary'}
              label={t('results.finalise.action')}
              onPress={openFinalise}
              style={styles.mainAction}
            />
          ))}
      </CardActions>
    </Card>
  );
}

export function TeamRankingCard({
  teamRanking,
  viewModel,
}: CardProps & {teamRanking: TeamRanking}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card role="group" aria-label={teamRanking.name}>
      <CardHeading
        title={teamRanking.name}
        subtitle={t('rankings.teamRanking')}
      />
      <CardActions rankingId={teamRanking.id} viewModel={viewModel} />
    </Card>
  );
}
