import type {RankingRow} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Row} from 'components/Row';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {
  findRowStatus,
  formatApparatusCount,
  formatOptionalScore,
  formatRowTotal,
  getRowLabels,
  SCORE_COMPONENTS,
} from 'scenes/shared/rankings/formatRow';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

interface CellProps {
  row: RankingRow;
}

/** The attempts, the tie-break and the status of a gymnast's or a team's row. */
export function RowNotes({row}: CellProps): ReactElement {
  const translator = useTranslation();
  const {t} = translator;
  const styles = useStyles(createStyles);
  const status = findRowStatus(row);
  return (
    <>
      {row.attemptTotals?.some(total => total !== null) && (
        <Text variant="caption" tone="neutral">
          {t('rankings.attempts', {
            totals: row.attemptTotals
              .map(total => formatOptionalScore(translator, total))
              .join(' / '),
          })}
        </Text>
      )}
      {row.tieBreak && (
        <Text variant="caption" tone="info">
          {t(`terms.tieBreaks.${row.tieBreak}`)}
        </Text>
      )}
      {status && (
        <View style={styles.status}>
          <StatusPill status={status} />
        </View>
      )}
    </>
  );
}

/** Also holds the start number and the club where they have no column. */
export function NameCell({row}: CellProps): ReactElement {
  const {t} = useTranslation();
  const {isPhone, isWide} = useTheme();
  const {name, startNo, clubName} = getRowLabels(t, useProgram(), row.id);
  const isMuted = row.total === null;
  const details = joinDetails(
    isPhone && startNo && `${t('terms.columns.startNumberShort')} ${startNo}`,
    !isWide && clubName,
  );
  return (
    <>
      <Text
        variant={isWide ? 'subtitle' : 'strong'}
        tone={isMuted ? 'secondary' : 'default'}>
        {name}
      </Text>
      {details.length > 0 && (
        <Text variant="caption" tone={isMuted ? 'secondary' : 'neutral'}>
          {details}
        </Text>
      )}
      <RowNotes row={row} />
    </>
  );
}

export function TotalCell({
  row,
  apparatusCount,
}: CellProps & {apparatusCount: number}): ReactElement {
  const translator = useTranslation();
  const {isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const countText = formatApparatusCount(row, apparatusCount);
  return (
    <View style={styles.total}>
      <Text
        variant={isPhone ? 'subtitle' : 'title'}
        tone={row.total === null ? 'secondary' : 'gold'}
        isNumeric>
        {formatRowTotal(translator, row)}
      </Text>
      {countText ? (
        <Text variant="label" tone="neutral" isNumeric>
          {countText}
        </Text>
      ) : null}
    </View>
  );
}

/** D, E and NS on one line, for a phone. */
export function ScoreBreakdown({row}: CellProps): ReactElement {
  const translator = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row gap="md" canWrap style={styles.breakdown}>
      {SCORE_COMPONENTS.map(({key, label}) => (
        <Text key={key} variant="label" tone="neutral" isNumeric>
          {label} {formatOptionalScore(translator, row[key])}
        </Text>
      ))}
    </Row>
  );
}
