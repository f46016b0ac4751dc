import type {Gymnast} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Button} from 'components/Button';
import {NumberTile} from 'components/NumberTile';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatGymnastName} from 'scenes/shared/formatting/formatGymnast';
import {useProgram} from 'scenes/shared/program/ProgramProvider';

const INITIAL_ROW_COUNT = 12;
const PAGE_ROW_COUNT = 50;

interface MemberListProps {
  members: readonly Gymnast[];
  renderAction?: (gymnast: Gymnast) => ReactNode;
}

/** The gymnasts of a squad or team. */
export function MemberList({
  members,
  renderAction,
}: MemberListProps): ReactElement {
  const {t} = useTranslation();
  const {categoriesById} = useProgram();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Stack gap="sm">
      {members.slice(0, rowCount).map(gymnast => (
        <Row key={gymnast.id} gap="md">
          <NumberTile value={gymnast.startNo} />
          <Stack gap="none" isFlexible>
            <Text
              variant="strong"
              tone={gymnast.isWithdrawn ? 'secondary' : 'default'}>
              {formatGymnastName(t, gymnast)}
            </Text>
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {joinDetails(
                gymnast.isWithdrawn && t('terms.statuses.withdrawn'),
                gymnast.isGuest && t('terms.statuses.guest'),
                gymnast.clubName,
                categoriesById.get(gymnast.categoryId)?.name,
              )}
            </Text>
          </Stack>
          {renderAction?.(gymnast)}
        </Row>
      ))}
      {members.length > rowCount && (
        <Button
          isCompact
          variant="ghost"
          label={t('setup.showMore', {count: members.length - rowCount})}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Stack>
  );
}
