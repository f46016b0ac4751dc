import type {TeamRanking} from '@chalkmark/contract';
import {chunk, range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {List} from 'components/List';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {useStyles, useTheme, type SizeClass} from 'theme';
import {createStyles} from './styles';
import {TeamCard} from './TeamCard';
import type {TeamOverview, TeamsDialog} from './useTeamsViewModel';

const COLUMN_COUNTS: Record<SizeClass, number> = {
  phone: 1,
  tablet: 2,
  desktop: 3,
  tv: 4,
};

interface TeamListProps {
  ranking: TeamRanking;
  teams: readonly TeamOverview[];
  header: ReactElement;
  onOpenDialog: (dialog: TeamsDialog) => void;
}

/** A virtualised grid, because a large competition has hundreds of teams. */
export function TeamList({
  ranking,
  teams,
  header,
  onOpenDialog,
}: TeamListProps): ReactElement {
  const styles = useStyles(createStyles);
  const columnCount = COLUMN_COUNTS[useTheme().sizeClass];
  return (
    <List
      data={chunk(teams, columnCount)}
      keyExtractor={row => row.map(({team}) => team.id).join()}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.listHeader}
      renderItem={({item: row}) => (
        <Row align="stretch">
          {range(columnCount).map(index => {
            const overview = row[index];
            return (
              <Stack key={index} isFlexible>
                {overview && (
                  <TeamCard
                    ranking={ranking}
                    overview={overview}
                    onOpenDialog={onOpenDialog}
                  />
                )}
              </Stack>
            );
          })}
        </Row>
      )}
    />
  );
}
