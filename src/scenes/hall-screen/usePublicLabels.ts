import {useTranslation} from 'i18n';
import {formatShortName} from 'scenes/shared/formatting/formatGymnast';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {
  getAnonymousLabels,
  getRowLabels,
  type RowLabels,
} from 'scenes/shared/rankings/formatRow';

/**
 * The hall screen is public even under an administrator's sign-in, whose program names hidden gymnasts.
 * A name that is longer than `maxNameLength` is shortened, so that it stays large.
 */
export function usePublicLabels(
  rowId: string,
  maxNameLength: number,
): RowLabels {
  const {t} = useTranslation();
  const program = useProgram();
  const gymnast = program.gymnastsById.get(rowId);
  if (gymnast?.isHidden) {
    return getAnonymousLabels(t);
  }
  const labels = getRowLabels(t, program, rowId);
  return gymnast
    ? {...labels, name: formatShortName(t, gymnast, maxNameLength)}
    : labels;
}
