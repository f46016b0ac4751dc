import {
  addDays,
  competitionFormSchema,
  countDaysBetween,
  type Competition,
  type CompetitionFormValues,
  type Program,
} from '@chalkmark/contract';
import {PLAIN_DATE_FORMAT} from '@chalkmark/terms';
import {useMutation, useQuery} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {union} from 'es-toolkit';
import {useWatch, type Control} from 'react-hook-form';
import {useZodForm} from 'components/Form';
import type {Option} from 'components/types';
import {
  createCompetitionsQuery,
  createTimeZonesQuery,
} from 'data/queries/competitionQueries';
import {storeProgram} from 'data/queries/liveQueries';
import {useTranslation} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {useAdminIdentity} from 'scenes/shared/account/useIdentity';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {useRecordIds} from 'scenes/shared/forms/useRecordIds';
import {useClient} from 'services/ClientProvider';

export interface CompetitionFormOptions {
  /** The competition to edit. Without it, the form creates one. */
  competition?: Competition;
  onSaved(program: Program): void;
}

interface CompetitionFormViewModel {
  control: Control<CompetitionFormValues>;
  startDate: string;
  /** Moves the last day too, so that the number of days stays the same. */
  changeStartDate(date: string): void;
  timeZoneOptions: Option[];
  /** Empty when editing, or if the club has no earlier competition. */
  sourceOptions: Option[];
  /** The licence's last day, if the competition ends after it. */
  exceededLicenceDate: string | null;
  isRescheduled: boolean;
  isDirty: boolean;
  isSaving: boolean;
  errorMessage: string | undefined;
  submit(): void;
}

function getDefaultValues(
  competition: Competition | undefined,
  deviceTimeZone: string,
): CompetitionFormValues {
  const today = dayjs().format(PLAIN_DATE_FORMAT);
  return {
    name: competition?.name ?? '',
    venue: competition?.venue ?? '',
    startDate: competition?.startDate ?? today,
    endDate: competition?.endDate ?? today,
    timeZone: competition?.timeZone ?? deviceTimeZone,
    spreadThreshold: competition?.spreadThreshold,
    sourceCompetitionId: null,
  };
}

export function useCompetitionFormViewModel({
  competition,
  onSaved,
}: CompetitionFormOptions): CompetitionFormViewModel {
  const {formatDateRange} = useTranslation();
  const {queryClient, repositories} = useClient();
  const {licenceValidUntil} = useAdminIdentity();
  const {control, formState, handleSubmit, setValue} = useZodForm(
    competitionFormSchema,
    getDefaultValues(competition, useDevice().getTimeZone()),
  );
  const [startDate, endDate, timeZone] = useWatch({
    control,
    name: ['startDate', 'endDate', 'timeZone'],
  });
  const {data: timeZones = []} = useQuery(createTimeZonesQuery(repositories));
  const {data: sources = []} = useQuery({
    ...createCompetitionsQuery(repositories),
    enabled: !competition,
  });
  const addId = useRecordIds();
  const mutation = useMutation({
    mutationFn: (body: CompetitionFormValues) =>
      competition
        ? repositories.competitions.updateCompetition({
            params: {competitionId: competition.id},
            body,
          })
        : repositories.competitions.createCompetition({body: addId(body)}),
    onSuccess: program => {
      storeProgram(queryClient, program);
      onSaved(program);
    },
  });

  return {
    control,
    startDate,
    changeStartDate: date => {
      const options = {shouldDirty: true, shouldValidate: true};
      const offsetDayCount = countDaysBetween(startDate, date);
      setValue('startDate', date, options);
      setValue('endDate', addDays(endDate, offsetDayCount), options);
    },
    timeZoneOptions: union([timeZone], timeZones).map(value => ({
      value,
      label: value.replace(/_/g, ' '),
    })),
    sourceOptions: (competition ? [] : sources).map(source => ({
      value: source.id,
      label: source.name,
      hint: formatDateRange(source.startDate, source.endDate),
    })),
    exceededLicenceDate: endDate > licenceValidUntil ? licenceValidUntil : null,
    isRescheduled:
      competition !== undefined &&
      (startDate !== competition.startDate || endDate !== competition.endDate),
    isDirty: formState.isDirty,
    isSaving: mutation.isPending,
    errorMessage: useErrorMessage(mutation.error),
    submit: handleSubmit(values => {
      if (!mutation.isPending) {
        mutation.mutate(values);
      }
    }),
  };
}
