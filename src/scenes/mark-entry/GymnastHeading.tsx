import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {memo, type ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatGymnastName} from 'scenes/shared/formatGymnast';
import {joinDetails} from 'scenes/shared/formatRoutine';
import {formatAttempt} from 'scenes/shared/judging/formatJudging';
import type {RoutineSlot} from 'scenes/shared/judging/judgeSchedule';
import {usePassIdentity} from 'scenes/shared/useIdentity';
import {useOpenScoreDetail} from 'scenes/shared/useOpenScoreDetail';
import {useTheme} from 'theme';

interface GymnastHeadingProps {
  slot: RoutineSlot;
  /** The confirmation shows the name and the club larger and in full. */
  isConfirming: boolean;
}

export const GymnastHeading = memo(function GymnastHeadingRow({
  slot,
  isConfirming,
}: GymnastHeadingProps): ReactElement {
  const {t} = useTranslation();
  const {isPhone, isShort} = useTheme();
  const {role} = usePassIdentity();
  const openScoreDetail = useOpenScoreDetail();
  const {gymnast, category, key} = slot;
  const attempt = formatAttempt(t, slot);
  const compactVariant = isConfirming ? 'title' : 'subtitle';
  return (
    <Row gap="md">
      <Text variant="display" tone="gold">
        {gymnast.startNo}
      </Text>
      <Stack gap="none" isFlexible>
        <Text
          variant={isPhone || isShort ? compactVariant : 'headline'}
          headingLevel={2}
          numberOfLines={isShort && !isConfirming ? 1 : 3}>
          {formatGymnastName(t, gymnast)}
        </Text>
        <Text
          variant={isConfirming ? 'subtitle' : 'caption'}
          tone="secondary"
          numberOfLines={isConfirming ? 3 : 1}>
          {attempt && (
            <Text
              variant={isConfirming ? 'subtitle' : 'label'}
              tone="gold">{`${attempt} · `}</Text>
          )}
          {joinDetails(gymnast.clubName, !isConfirming && category.name)}
        </Text>
      </Stack>
      {role === 'panelHead' && !isConfirming && (
        <IconButton
          icon={ClipboardList}
          variant="secondary"
          label={t('markEntry.scoreDetail')}
          onPress={() => openScoreDetail(key)}
        />
      )}
    </Row>
  );
});
