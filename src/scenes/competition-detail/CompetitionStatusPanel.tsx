import type {CompetitionStatus} from '@chalkmark/contract';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Radio from 'lucide-react-native/icons/radio';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {CodeDisplay} from 'components/CodeDisplay';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {STATUS_APPEARANCES, StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useToast} from 'components/Toast';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';
import type {CompetitionDetailViewModel} from './useCompetitionDetailViewModel';

type StatusPanelProps = Pick<
  CompetitionDetailViewModel,
  'competition' | 'isStatusChangeDue' | 'openDialog'
>;

const LIFECYCLE_ACTIONS = {
  draft: {name: 'goLive', icon: Radio},
  live: {name: 'close', icon: Lock},
  closed: {name: 'reopen', icon: LockOpen},
} as const satisfies Record<CompetitionStatus, unknown>;

function LifecycleButton({
  competition,
  isStatusChangeDue,
  openDialog,
}: StatusPanelProps): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const {name, icon} = LIFECYCLE_ACTIONS[competition.status];
  return competition.isAnonymised ? (
    <Text variant="label" tone="secondary">
      {t('competitions.anonymise.status')}
    </Text>
  ) : (
    <Button
      isCompact
      variant={isStatusChangeDue ? 'primary' : 'secondary'}
      // With its icon, the button does not fit beside the code on a phone.
      icon={isPhone ? undefined : icon}
      label={t(`competitions.${name}.action`)}
      onPress={() => openDialog(name)}
    />
  );
}

/** The status and the code in one control, for screens with no sidebar. */
function CompactCode({
  competition: {code, status},
}: Pick<StatusPanelProps, 'competition'>): ReactElement {
  const {t} = useTranslation();
  const {sizes} = useTheme();
  const styles = useStyles(createStyles);
  const {copyText} = useDevice();
  const {showToast} = useToast();
  const {icon, tone} = STATUS_APPEARANCES[status];
  const statusLabel = t(`terms.statuses.${status}`);
  return (
    <Touchable
      aria-label={t('competitions.copyCode', {status: statusLabel, code})}
      onPress={() =>
        copyText(code).then(
          () => showToast(t('common.copied')),
          () => showToast(t('common.copyFailed'), 'error'),
        )
      }
      style={styles.codeButton}>
      <Stack gap="none">
        <Row gap="xs">
          <Icon icon={icon} tone={tone} size={12} />
          <Text variant="overline" tone={tone}>
            {statusLabel}
          </Text>
        </Row>
        <Text
          variant="title"
          tone="gold"
          maxFontSizeMultiplier={1.2}
          style={styles.code}>
          {code}
        </Text>
      </Stack>
      <Icon icon={Copy} tone="secondary" size={sizes.iconSmall} />
    </Touchable>
  );
}

/** The status, the competition code and the main lifecycle action. */
export function CompetitionStatusPanel(props: StatusPanelProps): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useTheme();
  const styles = useStyles(createStyles);
  const {copyText} = useDevice();
  const {competition} = props;
  return (
    <>
      {isWide && (
        <CodeDisplay
          label={t('competitions.code')}
          code={competition.code}
          onCopy={copyText}
        />
      )}
      <Row canWrap justify="space-between" style={styles.statusBar}>
        {isWide ? (
          <StatusPill status={competition.status} />
        ) : (
          <CompactCode competition={competition} />
        )}
        <LifecycleButton {...props} />
      </Row>
    </>
  );
}
