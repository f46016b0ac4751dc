import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {ConnectionDot} from 'components/ConnectionDot';
import {IconButton} from 'components/IconButton';
import {LoadingState} from 'components/LoadingState';
import {Logo} from 'components/Logo';
import {BackgroundGlow} from 'components/Screen/BackgroundGlow';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/redux/store';
import {useTranslation} from 'i18n';
import {useGoBack} from 'scenes/shared/navigation/useGoBack';
import {HallText} from './HallText';
import {LatestScores} from './LatestScores';
import {computeRowLayout} from './layout';
import {RankingRows} from './RankingRows';
import {useHallStyles} from './styles';
import {
  useHallScreenViewModel,
  type RankingPage,
} from './useHallScreenViewModel';

/** The stale notice replaces the title, because a banner would change the page size. */
function TitleBar({title}: {title: string}): ReactElement {
  const {t} = useTranslation();
  const {styles, fontSizes} = useHallStyles();
  const goBack = useGoBack();
  const status = useAppSelector(state => state.session.connectionStatus);
  const isStale = status === 'offline';
  return (
    <View style={styles.bar}>
      <Logo size={fontSizes.name} hasWordmark={false} />
      <HallText
        fontSize={fontSizes.title}
        tone={isStale ? 'warning' : 'neutral'}
        headingLevel={1}
        style={styles.flexible}>
        {isStale ? t('shared.stale') : title}
      </HallText>
      <ConnectionDot status={status} isLabelHidden />
      {goBack && (
        <IconButton
          icon={X}
          tone="secondary"
          label={t('hall.leave')}
          onPress={goBack}
        />
      )}
    </View>
  );
}

function PageHeading({page}: {page: RankingPage | null}): ReactElement {
  const {t} = useTranslation();
  const {styles, fontSizes} = useHallStyles();
  return (
    <View style={styles.bar}>
      <HallText
        fontSize={fontSizes.figure}
        headingLevel={page ? 2 : undefined}
        style={styles.flexible}>
        {page?.scope.name ?? ''}
      </HallText>
      {page && !page.scope.isHeldBack && (
        <View style={styles.pageStatus}>
          <HallText
            fontSize={fontSizes.label}
            tone={page.isFinal ? 'gold' : 'warning'}
            align="right">
            {t(
              page.isFinal
                ? 'terms.statuses.final'
                : 'terms.statuses.provisional',
            )}
          </HallText>
          {page.pageCount > 1 && (
            <HallText fontSize={fontSizes.detail} tone="neutral" align="right">
              {t('hall.page', {
                number: page.pageIndex + 1,
                pageCount: page.pageCount,
              })}
            </HallText>
          )}
        </View>
      )}
    </View>
  );
}

function Notice({message}: {message: string}): ReactElement {
  const {styles, fontSizes} = useHallStyles();
  return (
    <View style={styles.notice}>
      <Text
        variant="title"
        tone="neutral"
        align="center"
        allowFontScaling={false}
        style={{fontSize: fontSizes.figure}}>
        {message}
      </Text>
    </View>
  );
}

export function HallScreenScene(): ReactElement {
  const {t} = useTranslation();
  const {styles, scale} = useHallStyles();
  const [rowAreaHeight, setRowAreaHeight] = useState(0);
  const {pageSize, rowHeight} = computeRowLayout(rowAreaHeight, scale);
  const {title, tiles, newestRoutine, page, isLoading} =
    useHallScreenViewModel(pageSize);

  function renderPage(): ReactElement {
    if (isLoading || rowHeight === 0) {
      return <LoadingState />;
    }
    if (!page || page.scope.isHeldBack) {
      return (
        <Notice
          message={t(page ? 'rankings.withheld.title' : 'hall.noRankings')}
        />
      );
    }
    return (
      <RankingRows
        key={`${page.rankingId}/${page.pageIndex}/${pageSize}/${rowHeight}`}
        page={page}
        rowHeight={rowHeight}
        highlightedId={newestRoutine?.gymnastId}
      />
    );
  }

  return (
    <View role="main" style={styles.screen}>
      <BackgroundGlow />
      <TitleBar title={title} />
      <View style={styles.body}>
        {tiles.length > 0 && (
          <LatestScores tiles={tiles} newestRoutine={newestRoutine} />
        )}
        <View style={styles.flexible}>
          <PageHeading page={page} />
          <View
            style={styles.flexible}
            onLayout={event =>
              setRowAreaHeight(event.nativeEvent.layout.height)
            }>
            {renderPage()}
          </View>
        </View>
      </View>
    </View>
  );
}
