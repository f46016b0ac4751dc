import type {Rotation} from '@chalkmark/scoring';
import {range} from 'es-toolkit';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {Table, type Column} from 'components/Table';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';
import type {SquadOverview} from './useScheduleViewModel';

function SlotCell({
  rotation,
  hasConflict,
}: {
  rotation: Rotation;
  hasConflict: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {sizes} = useTheme();
  const styles = useStyles(createStyles);
  const apparatus = useProgram().apparatusById.get(rotation.apparatusId ?? '');
  if (!apparatus) {
    return (
      <Row gap="xs">
        <Icon icon={Pause} tone="secondary" size={sizes.iconSmall} />
        <Text variant="caption" tone="secondary">
          {t('schedule.plan.rest')}
        </Text>
      </Row>
    );
  }
  return (
    <>
      <Text variant="caption">{apparatus.name}</Text>
      {hasConflict && (
        <Row gap="xs">
          <Icon icon={TriangleAlert} tone="warning" size={sizes.iconSmall} />
          <Text variant="label" tone="warning" style={styles.slotName}>
            {t('schedule.plan.conflict')}
          </Text>
        </Row>
      )}
    </>
  );
}

/** The number of rotations that a phone shows without scrolling. */
const PHONE_ROTATION_COUNT = 2;

interface RotationPlanProps {
  squads: readonly SquadOverview[];
  conflicts: readonly Rotation[][];
}

export function RotationPlan({
  squads,
  conflicts,
}: RotationPlanProps): ReactElement | null {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const activeSquads = squads.filter(({rotations}) => rotations.length > 0);
  if (activeSquads.length === 0) {
    return null;
  }
  const conflictingRotations = new Set(conflicts.flat());
  const rotationCount = Math.max(
    ...activeSquads.map(({rotations}) => rotations.length),
  );
  const columns: Column<SquadOverview>[] = [
    {
      key: 'squad',
      title: t('terms.columns.squad'),
      width: 96,
      flex: 1,
      variant: 'strong',
      renderCell: ({squad}) => squad.name,
    },
    ...range(rotationCount).map(index => ({
      key: String(index),
      title: `${t('terms.columns.rotation')} ${index + 1}`,
      width: 120,
      flex: 1,
      renderCell: ({rotations: {[index]: rotation}}: SquadOverview) =>
        rotation && (
          <SlotCell
            rotation={rotation}
            hasConflict={conflictingRotations.has(rotation)}
          />
        ),
    })),
  ];
  return (
    <Section
      title={t('schedule.plan.title')}
      description={
        isPhone && rotationCount > PHONE_ROTATION_COUNT
          ? t('shared.scrollHint')
          : undefined
      }>
      {conflicts.length > 0 && (
        <Banner
          tone="warning"
          title={t('schedule.plan.conflictCount', {count: conflicts.length})}
          message={t('schedule.plan.conflictHint')}
        />
      )}
      <Table
        layout="plain"
        label={t('schedule.plan.title')}
        columns={columns}
        data={activeSquads}
        keyExtractor={({squad}) => squad.id}
      />
    </Section>
  );
}
