import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/ProgramProvider';
import {
  getAnonymousLabels,
  getRowLabels,
  type RowLabels,
} from 'scenes/shared/rankings/formatRow';

/** The hall screen is public even under an administrator's sign-in, whose program names hidden gymnasts. */
export function usePublicLabels(rowId: string): RowLabels {
  const {t} = useTranslation();
  const program = useProgram();
  return program.gymnastsById.get(rowId)?.isHidden
    ? getAnonymousLabels(t)
    : getRowLabels(t, program, rowId);
}
