import {joinDetails} from '@chalkmark/terms';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {memo, type ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {usePassIdentity} from 'scenes/shared/account/useIdentity';
import {
  formatGymnastName,
  formatShortName,
} from 'scenes/shared/formatting/formatGymnast';
import {formatAttempt} from 'scenes/shared/judging/formatJudging';
import type {RoutineSlot} from 'scenes/shared/judging/judgeSchedule';
import {useOpenScoreDetail} from 'scenes/shared/navigation/useOpenScoreDetail';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

/** The count of characters that fit beside a start number on a small phone. */
const LINE_LENGTH = 22;
const NAME_VARIANTS = {
  small: {short: 'subtitle', long: 'strong'},
  medium: {short: 'title', long: 'subtitle'},
  large: {short: 'headline', long: 'title'},
} as const;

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
  const styles = useStyles(createStyles);
  const {role} = usePassIdentity();
  const openScoreDetail = useOpenScoreDetail();
  const {gymnast, category, key} = slot;
  const attempt = formatAttempt(t, slot);
  const isCondensed = isShort && !isConfirming;
  const name = isCondensed
    ? formatShortName(t, gymnast, 2 * LINE_LENGTH)
    : formatGymnastName(t, gymnast);
  const isLong = name.length > LINE_LENGTH;
  const compactSize = isConfirming ? 'medium' : 'small';
  const variants = NAME_VARIANTS[isPhone || isShort ? compactSize : 'large'];
  const clubVariant = isShort ? 'strong' : 'subtitle';
  return (
    <Row gap="md">
      <Text variant="display" tone="gold">
        {gymnast.startNo}
      </Text>
      <Stack gap="none" isFlexible>
        <Text
          variant={isLong ? variants.long : variants.short}
          headingLevel={2}
          numberOfLines={isCondensed ? 2 : undefined}
          style={isCondensed && isLong && styles.condensedName}>
          {name}
        </Text>
        <Text
          variant={isConfirming ? clubVariant : 'caption'}
          tone="secondary"
          numberOfLines={isConfirming ? 3 : 1}>
          {attempt && (
            <Text
              variant={isConfirming ? clubVariant : 'label'}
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
