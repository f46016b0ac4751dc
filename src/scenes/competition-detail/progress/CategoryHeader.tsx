import type {Category} from '@chalkmark/contract';
import {range} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Row} from 'components/Row';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useStyles} from 'theme';
import {createStyles} from './styles';

function CategoryHeaderView({category}: {category: Category}): ReactElement {
  const styles = useStyles(createStyles);
  const {apparatusById} = useProgram();
  return (
    <View style={[styles.row, styles.categoryHeader]}>
      <Row canWrap style={styles.rowTitle}>
        <Text variant="subtitle" headingLevel={2} style={styles.shrinking}>
          {category.name}
        </Text>
        {category.isFinal && <StatusPill status="final" />}
      </Row>
      <View aria-hidden style={styles.cells}>
        {category.panels.flatMap(({apparatusId, attemptCount}) =>
          range(1, attemptCount + 1).map(attempt => (
            <Row
              key={`${apparatusId}/${attempt}`}
              gap="xs"
              justify="center"
              style={styles.column}>
              <Text
                variant="overline"
                tone="secondary"
                numberOfLines={1}
                style={[styles.columnTitle, styles.shrinking]}>
                {apparatusById.get(apparatusId)?.name}
              </Text>
              {attemptCount > 1 && (
                <Text variant="overline" tone="secondary">
                  {attempt}
                </Text>
              )}
            </Row>
          )),
        )}
      </View>
    </View>
  );
}

export const CategoryHeader = memo(CategoryHeaderView);
