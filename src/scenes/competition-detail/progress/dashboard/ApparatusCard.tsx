import {joinDetails} from '@chalkmark/terms';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {memo, useState, type ReactElement} from 'react';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {ProgressBar} from 'components/ProgressBar';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useStyles} from 'theme';
import {JudgesDialog} from './JudgesDialog';
import {createStyles} from './styles';
import type {ApparatusState} from './useDashboardViewModel';

function ApparatusCardView({
  apparatus,
  rotation,
  finishedCount,
  routineCount,
  passes = [],
}: ApparatusState): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const squad = useProgram().squadsById.get(rotation?.squadId ?? '');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const onlineCount = passes.filter(pass => pass.isOnline).length;
  const hasOfflineJudge = onlineCount < passes.length;
  const tone = hasOfflineJudge ? 'warning' : 'secondary';
  const rotationText = joinDetails(
    rotation === null && t('progress.apparatus.idle'),
    rotation &&
      squad &&
      t('progress.apparatus.rotation', {number: rotation.number}),
    squad?.name,
  );
  const progressText = rotation ? `${finishedCount}/${routineCount}` : '–';
  const onlineText =
    passes.length > 0 &&
    t('progress.apparatus.onlineCount', {
      online: onlineCount,
      total: passes.length,
    });
  return (
    <>
      <Card
        padding="md"
        gap="xs"
        aria-label={joinDetails(
          apparatus.name,
          `${t('progress.apparatus.routines')} ${progressText}`,
          rotationText,
          onlineText,
        )}
        aria-haspopup="dialog"
        onPress={() => setIsDialogOpen(true)}
        style={styles.apparatusCard}>
        <ProgressBar
          label={apparatus.name}
          value={finishedCount}
          max={routineCount}
          valueText={progressText}
        />
        {rotationText ? (
          <Text variant="caption" tone="secondary">
            {rotationText}
          </Text>
        ) : null}
        {onlineText && (
          <Row gap="xs">
            <Icon
              icon={hasOfflineJudge ? WifiOff : Wifi}
              tone={tone}
              size={14}
            />
            <Text variant="caption" tone={tone} style={styles.shrinking}>
              {onlineText}
            </Text>
          </Row>
        )}
      </Card>
      {isDialogOpen && (
        <JudgesDialog
          apparatusName={apparatus.name}
          passes={passes}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export const ApparatusCard = memo(ApparatusCardView);
