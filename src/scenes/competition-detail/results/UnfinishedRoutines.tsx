import {findRoutineSetup, type UnfinishedRoutine} from '@chalkmark/contract';
import {formatRoutineKey, type RoutineKey} from '@chalkmark/scoring';
import type {ReactElement} from 'react';
import {ListRow, type ListRowProps} from 'components/ListRow';
import {Stack} from 'components/Stack';
import {StatusPill} from 'components/StatusPill';
import {useTranslation} from 'i18n';
import {formatGymnastLabel} from 'scenes/shared/formatting/formatGymnast';
import {formatRoutineApparatus} from 'scenes/shared/formatting/formatRoutine';
import {useProgram} from 'scenes/shared/program/ProgramProvider';

interface RoutineLinkProps extends Pick<ListRowProps, 'trailing'> {
  routine: RoutineKey;
  onOpenRoutine: (key: RoutineKey) => void;
}

export function RoutineLink({
  routine,
  trailing,
  onOpenRoutine,
}: RoutineLinkProps): ReactElement | null {
  const {t} = useTranslation();
  const program = useProgram();
  const setup = findRoutineSetup(program, routine);
  return (
    setup && (
      <ListRow
        variant="plain"
        title={formatGymnastLabel(t, setup.gymnast)}
        subtitle={formatRoutineApparatus(t, program, routine)}
        trailing={trailing}
        onPress={() => onOpenRoutine(routine)}
      />
    )
  );
}

export function UnfinishedRoutines({
  routines,
  onOpenRoutine,
}: Pick<RoutineLinkProps, 'onOpenRoutine'> & {
  routines: UnfinishedRoutine[];
}): ReactElement {
  return (
    <Stack gap="none">
      {routines.map(routine => (
        <RoutineLink
          key={formatRoutineKey(routine)}
          routine={routine}
          trailing={<StatusPill status={routine.cause} />}
          onOpenRoutine={onOpenRoutine}
        />
      ))}
    </Stack>
  );
}
