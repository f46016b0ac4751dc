import {chunk} from 'es-toolkit';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {useTheme} from 'theme';
import {ApparatusCard} from './ApparatusCard';
import type {ApparatusState} from './useDashboardViewModel';

const MAX_COLUMN_COUNT = 4;

/** Rows of even length. A phone scrolls one row instead, because more would push the grid off the screen. */
export function ApparatusCards({
  states,
}: {
  states: ApparatusState[];
}): ReactElement | null {
  const {isPhone} = useTheme();
  const cards = states.map(state => (
    <ApparatusCard key={state.apparatus.id} {...state} />
  ));
  if (cards.length === 0) {
    return null;
  }
  if (isPhone) {
    return (
      <ScrollView horizontal>
        <Row align="stretch">{cards}</Row>
      </ScrollView>
    );
  }
  const rowCount = Math.ceil(cards.length / MAX_COLUMN_COUNT);
  return (
    <Stack gap="sm">
      {chunk(cards, Math.ceil(cards.length / rowCount)).map(
        (rowCards, rowIndex) => (
          <Row key={rowIndex} canWrap align="stretch">
            {rowCards}
          </Row>
        ),
      )}
    </Stack>
  );
}
