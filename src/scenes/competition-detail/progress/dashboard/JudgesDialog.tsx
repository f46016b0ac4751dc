import type {Pass} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {Dialog} from 'components/Dialog';
import {ListRow} from 'components/ListRow';
import {Stack} from 'components/Stack';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatPassLabel} from 'scenes/shared/formatting/formatPassLabel';

interface JudgesDialogProps {
  apparatusName: string;
  passes: Pass[];
  onClose: () => void;
}

function JudgeRow({pass}: {pass: Pass}): ReactElement {
  const {t, formatDateTime} = useTranslation();
  const {isOnline, lastContactAt} = pass;
  const contactText = lastContactAt
    ? t('progress.apparatus.lastContact', {time: formatDateTime(lastContactAt)})
    : t('progress.apparatus.neverConnected');
  return (
    <ListRow
      title={formatPassLabel(t, pass)}
      subtitle={joinDetails(pass.fields.join(' '), !isOnline && contactText)}
      trailing={
        <StatusPill
          tone={isOnline ? 'success' : 'warning'}
          icon={isOnline ? Wifi : WifiOff}
          label={t(`progress.apparatus.${isOnline ? 'online' : 'offline'}`)}
        />
      }
    />
  );
}

export function JudgesDialog({
  apparatusName,
  passes,
  onClose,
}: JudgesDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t('progress.apparatus.judges', {apparatus: apparatusName})}
      onClose={onClose}>
      <Stack gap="sm">
        {passes.map(pass => (
          <JudgeRow key={pass.id} pass={pass} />
        ))}
        {passes.length === 0 && (
          <Text tone="secondary">{t('progress.apparatus.noJudges')}</Text>
        )}
      </Stack>
    </Dialog>
  );
}
