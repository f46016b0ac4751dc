import type {TeamRanking} from '@chalkmark/contract';
import type {RankingRow} from '@chalkmark/scoring';
import {useState, type ReactElement} from 'react';
import {List} from 'components/List';
import {Stack} from 'components/Stack';
import {Switch} from 'components/Switch';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import {TeamCard} from './TeamCard';

interface TeamListProps {
  teamRanking: TeamRanking;
  rows: RankingRow[];
}

export function TeamList({teamRanking, rows}: TeamListProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [hasDetails, setHasDetails] = useState(true);
  return (
    <List
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({item}) => <TeamCard row={item} hasDetails={hasDetails} />}
      ListHeaderComponent={
        <Stack style={styles.teamListHeader}>
          <Switch
            label={t('rankings.team.showDetails')}
            hint={t('rankings.team.rule', {
              count: teamRanking.countingScoreCount,
            })}
            value={hasDetails}
            onChange={setHasDetails}
          />
        </Stack>
      }
    />
  );
}
