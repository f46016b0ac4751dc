import type {Routine, RoutineSetup} from '@chalkmark/contract';
import type {RoutineKey, Score} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {NumberTile} from 'components/NumberTile';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Stat} from 'components/Stat';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatGymnastName} from 'scenes/shared/formatting/formatGymnast';
import {formatRoutineApparatus} from 'scenes/shared/formatting/formatRoutine';
import {getRoutineStatus} from 'scenes/shared/formatting/routineStatus';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

interface ScoreSummaryProps {
  routineKey: RoutineKey;
  setup: RoutineSetup;
  routine: Routine | undefined;
}

export function ScoreSummary({
  routineKey,
  setup: {gymnast, category},
  routine,
}: ScoreSummaryProps): ReactElement {
  const {t, formatScore} = useTranslation();
  const {isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const program = useProgram();

  function formatComponent(component: keyof Score): string {
    const value = routine?.score?.[component] ?? null;
    return value === null ? '–' : formatScore(value);
  }

  return (
    <Card variant="accent" role="region" aria-label={t('scoreDetail.score')}>
      <Row canWrap gap="lg">
        <Row gap="md" style={styles.gymnast}>
          <NumberTile value={gymnast.startNo} />
          <Stack gap="none" isFlexible>
            <Text variant="overline" tone="accent">
              {formatRoutineApparatus(t, program, routineKey)}
            </Text>
            <Text variant={isPhone ? 'subtitle' : 'title'} headingLevel={2}>
              {formatGymnastName(t, gymnast)}
            </Text>
            <Text variant="caption" tone="secondary">
              {joinDetails(
                gymnast.clubName,
                category.name,
                gymnast.isWithdrawn && t('terms.statuses.withdrawn'),
              )}
            </Text>
          </Stack>
        </Row>
        <Row canWrap justify="space-between" style={styles.figures}>
          {(['dScore', 'eDeduction', 'eScore'] as const).map(component => (
            <Stat
              key={component}
              variant="subtitle"
              label={t(`terms.columns.${component}`)}
              value={formatComponent(component)}
            />
          ))}
          <Stat
            variant="subtitle"
            label="NS"
            value={formatComponent('nsPenalty')}
          />
        </Row>
        <Row canWrap justify="flex-end" style={styles.figures}>
          <StatusPill status={getRoutineStatus(routine, gymnast.isWithdrawn)} />
          <Stat
            variant="display"
            tone="gold"
            align="right"
            label={t('terms.columns.total')}
            value={formatComponent('total')}
          />
        </Row>
      </Row>
    </Card>
  );
}
