import {listGymnastRoutineKeys} from '@chalkmark/contract';
import {formatRoutineKey, isSameRoutine} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import {useQuery} from '@tanstack/react-query';
import {useMemo, useState, type ReactElement} from 'react';
import {Select} from 'components/Select';
import {findRoutine} from 'data/queries/routineIndex';
import {useTranslation} from 'i18n';
import {formatGymnastLabel} from 'scenes/shared/formatting/formatGymnast';
import {formatRoutineApparatus} from 'scenes/shared/formatting/formatRoutine';
import {getRoutineStatus} from 'scenes/shared/formatting/routineStatus';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {CorrectionForm, type CorrectionDialogProps} from './CorrectionForm';
import type {TransferDraft} from './corrections';
import {UncorrectableBanner} from './UncorrectableBanner';

export function TransferDialog(
  props: CorrectionDialogProps<TransferDraft>,
): ReactElement {
  const {t, formatScore} = useTranslation();
  const program = useProgram();
  const {routineKey, draft} = props;
  const {data: routines} = useQuery(
    useLiveQueries().getRoutines(routineKey.apparatusId),
  );
  const [selectedValue, setSelectedValue] = useState<string | null>(null);
  const options = useMemo(
    () =>
      program.gymnasts.flatMap(gymnast =>
        listGymnastRoutineKeys(program, gymnast)
          .filter(
            key =>
              key.apparatusId === routineKey.apparatusId &&
              !isSameRoutine(key, routineKey),
          )
          .map(key => {
            const routine = findRoutine(routines, key);
            const status = getRoutineStatus(routine, gymnast.isWithdrawn);
            return {
              key,
              value: formatRoutineKey(key),
              label: formatGymnastLabel(t, gymnast),
              hint: joinDetails(
                formatRoutineApparatus(t, program, key),
                t(`terms.statuses.${status}`),
                routine?.score && formatScore(routine.score.total),
              ),
            };
          }),
      ),
    [program, routines, routineKey, t, formatScore],
  );
  const target = options.find(({value}) => value === selectedValue)?.key;
  return (
    <CorrectionForm {...props} correction={target ? {...draft, target} : null}>
      <Select
        label={t(`scoreDetail.target.${draft.kind}`)}
        options={options}
        value={selectedValue}
        onChange={setSelectedValue}
      />
      {target && <UncorrectableBanner gymnastId={target.gymnastId} />}
    </CorrectionForm>
  );
}
