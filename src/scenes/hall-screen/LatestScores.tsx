import type {RoutineScore} from '@chalkmark/contract';
import {formatRoutineKey} from '@chalkmark/scoring';
import {useQuery} from '@tanstack/react-query';
import {useMemo, useState, type ReactElement} from 'react';
import {Animated, View} from 'react-native';
import {useTranslation} from 'i18n';
import {formatRoutineApparatus} from 'scenes/shared/formatting/formatRoutine';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {
  formatOptionalScore,
  SCORE_COMPONENTS,
} from 'scenes/shared/rankings/formatRow';
import {getRankColor} from 'scenes/shared/rankings/getRankColor';
import {getTableRows} from 'scenes/shared/rankings/rankingScopes';
import {useTheme} from 'theme';
import type {ScoreTile} from './hallContent';
import {HallText} from './HallText';
import {computeTileGrid, type Size} from './layout';
import {useHallStyles} from './styles';
import {createTileStyles, type TileStyles} from './tileStyles';
import {useAnimatedTarget} from './useAnimatedTarget';
import {usePublicLabels} from './usePublicLabels';

const FLASH_DURATION_MS = 4000;
const MAX_FULL_NAME_LENGTH = 26;
const MAX_SINGLE_COLUMN_TILE_COUNT = 4;

interface RoutineProps {
  routine: RoutineScore;
  tileStyles: TileStyles;
}

function NewScoreFlash({
  tileStyles,
}: Pick<RoutineProps, 'tileStyles'>): ReactElement {
  const opacity = useAnimatedTarget(1, 0, FLASH_DURATION_MS);
  return <Animated.View style={[tileStyles.styles.flash, {opacity}]} />;
}

/** The gymnast's current all-around rank in her category. */
function CurrentRank({
  routine,
  tileStyles: {styles, fontSizes},
}: RoutineProps): ReactElement | null {
  const {t} = useTranslation();
  const gymnast = useProgram().gymnastsById.get(routine.gymnastId);
  const {data: ranking} = useQuery({
    ...useLiveQueries().getRanking(gymnast?.categoryId ?? ''),
    enabled: gymnast !== undefined,
  });
  const rank =
    getTableRows(ranking, null).find(row => row.id === routine.gymnastId)
      ?.rank ?? null;
  if (rank === null && !gymnast?.isGuest) {
    return null;
  }
  return (
    <HallText
      fontSize={fontSizes.rank}
      align="right"
      color={getRankColor(rank)}
      style={styles.rank}>
      {rank === null ? t('terms.statuses.guest') : t('hall.rank', {rank})}
    </HallText>
  );
}

function RoutineResult({
  routine,
  tileStyles: {styles, fontSizes, isWide},
}: RoutineProps): ReactElement {
  const translator = useTranslation();
  const {name} = usePublicLabels(routine.gymnastId, MAX_FULL_NAME_LENGTH);
  return (
    <>
      <HallText fontSize={fontSizes.name}>{name}</HallText>
      <View style={styles.figures}>
        <HallText
          fontSize={fontSizes.total}
          isFigure
          tone="gold"
          style={styles.total}>
          {formatOptionalScore(translator, routine.score?.total)}
        </HallText>
        <View style={styles.components}>
          {SCORE_COMPONENTS.map(({key, label}) => (
            <HallText
              key={key}
              fontSize={fontSizes.component}
              tone="neutral"
              align={isWide ? 'right' : 'left'}
              style={styles.component}>
              {`${label} ${formatOptionalScore(translator, routine.score?.[key])}`}
            </HallText>
          ))}
        </View>
      </View>
    </>
  );
}

interface TileProps extends ScoreTile {
  isNewest: boolean;
  tileStyles: TileStyles;
}

function Tile({
  apparatus,
  routine,
  isNewest,
  tileStyles,
}: TileProps): ReactElement {
  const {t} = useTranslation();
  const {styles, fontSizes} = tileStyles;
  const program = useProgram();
  return (
    <View role="group" aria-label={apparatus.name} style={styles.tile}>
      {routine && isNewest && (
        <NewScoreFlash
          key={`${formatRoutineKey(routine)}/${routine.version}`}
          tileStyles={tileStyles}
        />
      )}
      <View style={styles.heading}>
        <HallText
          fontSize={fontSizes.apparatus}
          tone="accent"
          style={styles.apparatus}>
          {routine
            ? formatRoutineApparatus(t, program, routine)
            : apparatus.name}
        </HallText>
        {routine && <CurrentRank routine={routine} tileStyles={tileStyles} />}
      </View>
      {routine ? (
        <RoutineResult routine={routine} tileStyles={tileStyles} />
      ) : (
        <HallText fontSize={fontSizes.name} tone="secondary">
          {t('hall.noScore')}
        </HallText>
      )}
    </View>
  );
}

interface LatestScoresProps {
  tiles: ScoreTile[];
  newestRoutine: RoutineScore | undefined;
}

export function LatestScores({
  tiles,
  newestRoutine,
}: LatestScoresProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const {styles, scale, tileGap} = useHallStyles();
  const [area, setArea] = useState<Size>({width: 0, height: 0});
  const tileCount = tiles.length;
  const tileStyles = useMemo(() => {
    const grid = computeTileGrid(area, tileCount, tileGap, scale);
    return grid && createTileStyles(theme, grid);
  }, [area, tileCount, tileGap, scale, theme]);
  return (
    <View
      role="region"
      aria-label={t('hall.latestScores')}
      style={
        tileCount > MAX_SINGLE_COLUMN_TILE_COUNT
          ? styles.largeTileArea
          : styles.tileArea
      }
      onLayout={event => setArea(event.nativeEvent.layout)}>
      <View style={styles.tileGrid}>
        {tileStyles &&
          tiles.map(tile => (
            <Tile
              key={tile.apparatus.id}
              {...tile}
              isNewest={tile.routine === newestRoutine}
              tileStyles={tileStyles}
            />
          ))}
      </View>
    </View>
  );
}
