import type {RankingRow} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import {memo, useState, type ReactElement} from 'react';
import {Animated, View} from 'react-native';
import {useTranslation} from 'i18n';
import {
  findRowStatus,
  formatApparatusCount,
  formatRowTotal,
  NO_VALUE,
} from 'scenes/shared/rankings/formatRow';
import {getRankColor} from 'scenes/shared/rankings/getRankColor';
import {HallText} from './HallText';
import {useHallStyles} from './styles';
import {useAnimatedTarget} from './useAnimatedTarget';
import type {RankingPage} from './useHallScreenViewModel';
import {usePublicLabels} from './usePublicLabels';

const MOVE_DURATION_MS = 900;
const FADE_DURATION_MS = 350;
const MAX_FULL_NAME_LENGTH = 35;

interface HallRowProps {
  row: RankingRow;
  apparatusCount: number;
  height: number;
  offset: number;
  initialOffset: number;
  isHighlighted: boolean;
}

const HallRow = memo(
  ({
    row,
    apparatusCount,
    height,
    offset,
    initialOffset,
    isHighlighted,
  }: HallRowProps): ReactElement => {
    const translator = useTranslation();
    const {t} = translator;
    const {styles, fontSizes} = useHallStyles();
    const {name, startNo, clubName} = usePublicLabels(
      row.id,
      MAX_FULL_NAME_LENGTH,
    );
    const translateY = useAnimatedTarget(
      initialOffset,
      offset,
      MOVE_DURATION_MS,
    );
    const status = findRowStatus(row);
    const details = joinDetails(
      status && t(`terms.statuses.${status}`),
      startNo && `${t('terms.columns.startNumberShort')} ${startNo}`,
      clubName,
    );
    return (
      <Animated.View
        role="row"
        style={[
          styles.rowSlot,
          isHighlighted && styles.raised,
          {height, transform: [{translateY}]},
        ]}>
        <View
          style={[
            styles.row,
            row.rank === 1 && styles.leadingRow,
            isHighlighted && styles.highlightedRow,
          ]}>
          <View role="cell" style={styles.rankCell}>
            <HallText
              fontSize={fontSizes.figure}
              isFigure
              align="center"
              color={getRankColor(row.rank)}>
              {String(row.rank ?? NO_VALUE)}
            </HallText>
          </View>
          <View role="cell" style={styles.flexible}>
            <HallText
              fontSize={fontSizes.name}
              tone={row.total === null ? 'secondary' : 'default'}>
              {name}
            </HallText>
            {details ? (
              <HallText
                fontSize={fontSizes.detail}
                tone={row.isUnderReview ? 'warning' : 'neutral'}
                style={styles.rowDetails}>
                {details}
              </HallText>
            ) : null}
          </View>
          <View role="cell" style={styles.countCell}>
            <HallText fontSize={fontSizes.label} tone="neutral" align="right">
              {formatApparatusCount(row, apparatusCount)}
            </HallText>
          </View>
          <View role="cell" style={styles.totalCell}>
            <HallText
              fontSize={fontSizes.figure}
              isFigure
              align="right"
              tone={row.total === null ? 'secondary' : 'gold'}>
              {formatRowTotal(translator, row)}
            </HallText>
          </View>
        </View>
      </Animated.View>
    );
  },
);

interface RankingRowsProps {
  page: RankingPage;
  rowHeight: number;
  highlightedId: string | undefined;
}

/** Mount it once per page. A row that joins later moves up from the bottom of the page. */
export function RankingRows({
  page: {rows, scope},
  rowHeight,
  highlightedId,
}: RankingRowsProps): ReactElement {
  const {styles} = useHallStyles();
  const [initialIds] = useState(() => new Set(rows.map(row => row.id)));
  const opacity = useAnimatedTarget(0, 1, FADE_DURATION_MS);
  return (
    <Animated.View
      role="table"
      aria-label={scope.name}
      style={[styles.flexible, {opacity}]}>
      {rows.map((row, index) => (
        <HallRow
          key={row.id}
          row={row}
          apparatusCount={scope.apparatusIds.length}
          height={rowHeight}
          offset={index * rowHeight}
          initialOffset={
            (initialIds.has(row.id) ? index : rows.length - 1) * rowHeight
          }
          isHighlighted={row.id === highlightedId}
        />
      ))}
    </Animated.View>
  );
}
