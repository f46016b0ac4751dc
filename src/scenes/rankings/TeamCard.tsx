import type {RankingRow, TeamApparatusResult} from '@chalkmark/scoring';
import {sortBy, sumBy, uniq} from 'es-toolkit';
import {memo, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {NumberTile} from 'components/NumberTile';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {
  formatOptionalScore,
  formatRowTotal,
  getRowLabels,
  NO_VALUE,
} from 'scenes/shared/rankings/formatRow';
import {useStyles} from 'theme';
import {RowNotes} from './cells';
import {createStyles} from './styles';

function GridRow({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="row" style={styles.gridRow}>
      <View role="rowheader" style={styles.gridTitle}>
        <Text variant="label" tone="neutral">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

function MemberTotal({
  member,
}: {
  member: TeamApparatusResult['members'][number] | undefined;
}): ReactElement {
  const translator = useTranslation();
  const styles = useStyles(createStyles);
  const total = formatOptionalScore(translator, member?.total);
  const isDropped = member?.isCounted === false;
  return (
    <View
      role="cell"
      accessible
      aria-label={
        isDropped ? translator.t('rankings.team.dropped', {total}) : undefined
      }
      style={styles.gridCell}>
      <Text
        variant={member?.isCounted ? 'label' : 'caption'}
        tone={member?.isCounted ? 'default' : 'secondary'}
        isNumeric
        style={isDropped && styles.dropped}>
        {total}
      </Text>
    </View>
  );
}

/** Members × apparatus, with the totals that do not count struck through. */
function TeamGrid({
  label,
  results,
}: {
  label: string;
  results: TeamApparatusResult[];
}): ReactElement {
  const {t, formatScore} = useTranslation();
  const program = useProgram();
  const styles = useStyles(createStyles);
  const members = sortBy(
    uniq(
      results.flatMap(result => result.members.map(({gymnastId}) => gymnastId)),
    ).map(id => ({
      id,
      ...getRowLabels(t, program, id),
    })),
    [member => Number(member.startNo)],
  );
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.gridRow}>
        <View
          role="columnheader"
          aria-label={t('terms.columns.gymnast')}
          style={styles.gridTitle}
        />
        {results.map(({apparatusId}) => (
          <View key={apparatusId} role="columnheader" style={styles.gridCell}>
            <Text
              variant="overline"
              tone="secondary"
              align="right"
              numberOfLines={1}
              style={styles.gridHeading}>
              {program.apparatusById.get(apparatusId)?.name}
            </Text>
          </View>
        ))}
      </View>
      {members.map(({id, startNo, name}) => (
        <GridRow key={id} title={`${startNo} ${name}`.trim()}>
          {results.map(result => (
            <MemberTotal
              key={result.apparatusId}
              member={result.members.find(({gymnastId}) => gymnastId === id)}
            />
          ))}
        </GridRow>
      ))}
      <GridRow title={t('terms.columns.total')}>
        {results.map(({apparatusId, total}) => (
          <View key={apparatusId} role="cell" style={styles.gridCell}>
            <Text variant="label" tone="gold" isNumeric>
              {formatScore(total)}
            </Text>
          </View>
        ))}
      </GridRow>
    </View>
  );
}

/** A viewer does not receive hidden members, but their totals count. */
function hasUnlistedTotal({total, members}: TeamApparatusResult): boolean {
  return (
    total > sumBy(members, member => (member.isCounted ? member.total : 0))
  );
}

interface TeamCardProps {
  row: RankingRow;
  hasDetails: boolean;
}

export const TeamCard = memo(
  ({row, hasDetails}: TeamCardProps): ReactElement => {
    const translator = useTranslation();
    const {t, formatScore} = translator;
    const styles = useStyles(createStyles);
    const team = useProgram().teamsById.get(row.id);
    const name = team?.name || t('terms.columns.team');
    const tone = row.rank === 1 ? 'gold' : undefined;
    const isScored = row.total !== null;
    return (
      <Card role="group" aria-label={name} tone={tone} padding="md" gap="sm">
        <Row gap="md" canWrap justify="flex-end">
          <NumberTile value={row.rank ?? NO_VALUE} tone={tone} />
          <Stack gap="none" style={styles.teamName}>
            <Text
              variant="subtitle"
              tone={isScored ? 'default' : 'secondary'}
              headingLevel={2}>
              {name}
            </Text>
            {isScored && team && team.penalty > 0 && (
              <Text variant="caption" tone="warning">
                {t('rankings.team.penalty', {
                  penalty: formatScore(team.penalty),
                })}
              </Text>
            )}
            <RowNotes row={row} />
          </Stack>
          <Text
            variant="title"
            tone={isScored ? 'gold' : 'secondary'}
            isNumeric>
            {formatRowTotal(translator, row)}
          </Text>
        </Row>
        {hasDetails && isScored && row.teamResults && (
          <TeamGrid label={name} results={row.teamResults} />
        )}
        {hasDetails && row.teamResults?.some(hasUnlistedTotal) && (
          <Text variant="caption" tone="secondary">
            {t('rankings.team.hiddenMembers')}
          </Text>
        )}
      </Card>
    );
  },
);
