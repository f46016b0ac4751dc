import type {RejectedMark} from '@chalkmark/contract';
import {useMutation} from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import LockOpen from 'lucide-react-native/icons/lock-open';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {STATUS_APPEARANCES, type StatusAppearance} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useToast} from 'components/Toast';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import type {CorrectionDraft} from 'scenes/shared/corrections/corrections';
import {UnlockRequestButtons} from 'scenes/shared/corrections/UnlockRequestButtons';
import {formatRoutineLabel} from 'scenes/shared/formatting/formatRoutine';
import {formatError} from 'scenes/shared/formatting/useErrorMessage';
import {useOpenScoreDetail} from 'scenes/shared/navigation/useOpenScoreDetail';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';
import {useStyles} from 'theme';
import {formatOpenItem, type OpenItem} from './openItems';
import {createStyles} from './styles';

const APPEARANCES: Record<OpenItem['type'], StatusAppearance> = {
  unlockRequest: {tone: 'warning', icon: LockOpen},
  dispute: STATUS_APPEARANCES.disputed,
  rejectedMark: {tone: 'danger', icon: CircleX},
  skipped: {tone: 'warning', icon: SkipForward},
};

interface OpenItemProps<Item> {
  item: Item;
  onCorrect: (draft: CorrectionDraft) => void;
}

function RejectedMarkButtons({
  item: {id: markId, field, value, currentEntry},
  onCorrect,
}: OpenItemProps<RejectedMark>): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {dashboard} = useClient().repositories;
  const competitionId = useProgram().competition.id;
  const dismissal = useMutation({
    mutationFn: () =>
      dashboard.dismissRejectedMark({params: {competitionId, markId}}),
    onError: error => showToast(formatError(t, error), 'error'),
  });
  return (
    <>
      <Button
        isCompact
        variant="ghost"
        label={t('common.dismiss')}
        isLoading={dismissal.isPending}
        onPress={() => dismissal.mutate()}
      />
      <Button
        isCompact
        label={t('progress.openItems.enterValue')}
        onPress={() =>
          onCorrect({kind: 'enter', field, value, entry: currentEntry})
        }
      />
    </>
  );
}

export function OpenItemRow({
  item,
  onCorrect,
}: OpenItemProps<OpenItem>): ReactElement {
  const translator = useTranslation();
  const styles = useStyles(createStyles);
  const program = useProgram();
  const openScoreDetail = useOpenScoreDetail();
  const hasButtons = 'field' in item;
  return (
    <Row canWrap justify="flex-end" style={styles.item}>
      <Touchable
        onPress={() => openScoreDetail(item)}
        style={styles.itemSummary}>
        <Icon {...APPEARANCES[item.type]} />
        <Stack gap="none" isFlexible>
          <Text variant="strong">
            {formatRoutineLabel(translator.t, program, item)}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatOpenItem(translator, item)}
          </Text>
        </Stack>
        {!hasButtons && <Icon icon={ChevronRight} tone="secondary" />}
      </Touchable>
      {item.type === 'unlockRequest' && (
        <UnlockRequestButtons
          routineKey={item}
          field={item.field}
          entry={item.currentEntry}
          onCorrect={onCorrect}
        />
      )}
      {item.type === 'rejectedMark' && (
        <RejectedMarkButtons item={item} onCorrect={onCorrect} />
      )}
    </Row>
  );
}
