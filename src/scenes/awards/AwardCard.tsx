import type {RankingRow} from '@chalkmark/scoring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {LiveRegion} from 'components/LiveRegion';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatGymnastName} from 'scenes/shared/formatting/formatGymnast';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {formatRowTotal, getRowLabels} from 'scenes/shared/rankings/formatRow';
import {getRankColor} from 'scenes/shared/rankings/getRankColor';
import {useStyles, useTheme} from 'theme';
import type {AwardStep} from './awardSteps';
import {createStyles} from './styles';

function Recipient({row}: {row: RankingRow}): ReactElement {
  const translator = useTranslation();
  const {t} = translator;
  const {isPhone, isShort} = useTheme();
  const styles = useStyles(createStyles);
  const program = useProgram();
  const isCompact = isPhone || isShort;
  const {name, clubName} = getRowLabels(t, program, row.id);
  const members = program.gymnasts.filter(
    gymnast => gymnast.teamId === row.id && !gymnast.isGuest,
  );
  const hiddenGymnasts = [program.gymnastsById.get(row.id) ?? [], members]
    .flat()
    .filter(gymnast => gymnast.isHidden);
  const details =
    clubName || members.map(member => formatGymnastName(t, member)).join(', ');
  return (
    <Stack gap="xs" align="center" style={styles.recipient}>
      <Text
        variant={isCompact ? 'title' : 'display'}
        align="center"
        style={styles.line}>
        {name}
      </Text>
      {details ? (
        <Text
          variant={isCompact ? 'strong' : 'title'}
          tone="neutral"
          align="center"
          style={styles.line}>
          {details}
        </Text>
      ) : null}
      <Text variant={isCompact ? 'title' : 'display'} tone="gold">
        {formatRowTotal(translator, row)}
      </Text>
      {row.tieBreak && (
        <Text tone="info" align="center">
          {t(`terms.tieBreaks.${row.tieBreak}`)}
        </Text>
      )}
      {row.isUnderReview && <StatusPill status="underReview" />}
      {hiddenGymnasts.map(gymnast => (
        <StatusPill
          key={gymnast.id}
          tone="warning"
          icon={EyeOff}
          label={t('awards.hidden', {name: formatGymnastName(t, gymnast)})}
        />
      ))}
    </Stack>
  );
}

export function AwardCard({
  step: {rank, rows},
}: {
  step: AwardStep;
}): ReactElement {
  const {t} = useTranslation();
  const {isPhone, isShort} = useTheme();
  const styles = useStyles(createStyles);
  const program = useProgram();
  const title = t('awards.rank', {rank});
  const names = rows.map(row => getRowLabels(t, program, row.id).name);
  return (
    <LiveRegion
      announcement={[title, ...names].join(', ')}
      style={styles.growing}>
      <Card variant="accent" style={styles.card}>
        <Stack gap="none">
          <Text
            variant={isPhone || isShort ? 'display' : 'score'}
            headingLevel={2}
            align="center"
            style={{color: getRankColor(rank)}}>
            {title}
          </Text>
          {rows.length > 1 && (
            <Text variant="subtitle" tone="accent" align="center">
              {t('awards.shared', {count: rows.length})}
            </Text>
          )}
        </Stack>
        <Row gap="lg" align="flex-start" canWrap>
          {rows.map(row => (
            <Recipient key={row.id} row={row} />
          ))}
        </Row>
      </Card>
    </LiveRegion>
  );
}
