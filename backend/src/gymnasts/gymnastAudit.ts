import {
  formatFullName,
  type Category,
  type Gymnast,
  type GymnastDetails,
  type IndexedProgram,
} from '@chalkmark/contract';
import {compact} from 'es-toolkit';
import type {AuditRecord} from '../program/competitionTransaction';

type AuditChange = Pick<AuditRecord, 'action' | 'valueBefore' | 'valueAfter'>;

const FLAG_ACTIONS = [
  {flag: 'isWithdrawn', set: 'gymnastWithdrawn', unset: 'gymnastReinstated'},
  {flag: 'isGuest', set: 'guestSet', unset: 'guestUnset'},
  {flag: 'isHidden', set: 'gymnastHidden', unset: 'gymnastUnhidden'},
] as const;

/** Returns text such as "12, Ada Novak, Riverside, 2014". */
export function formatGymnastDetails(details: GymnastDetails): string {
  return compact([
    details.startNo,
    formatFullName(details),
    details.clubName,
    details.birthYear,
  ]).join(', ');
}

/** Lists one audit change for each way in which `after` differs from `before`. `categoryAfter` may be newer than `program`. */
export function listGymnastChanges(
  program: IndexedProgram,
  before: Gymnast,
  after: Gymnast,
  categoryAfter: Category,
): AuditChange[] {
  const detailsBefore = formatGymnastDetails(before);
  const detailsAfter = formatGymnastDetails(after);
  return compact<AuditChange | false>([
    (detailsBefore !== detailsAfter || before.lastName !== after.lastName) && {
      action: 'gymnastUpdated',
      valueBefore: detailsBefore,
      valueAfter: detailsAfter,
    },
    before.categoryId !== after.categoryId && {
      action: 'gymnastCategoryChanged',
      valueBefore: program.categoriesById.get(before.categoryId)?.name,
      valueAfter: categoryAfter.name,
    },
    before.squadId !== after.squadId && {
      action: 'gymnastSquadChanged',
      valueBefore: program.squadsById.get(before.squadId ?? '')?.name ?? null,
      valueAfter: program.squadsById.get(after.squadId ?? '')?.name ?? null,
    },
    before.teamId !== after.teamId && {
      action: 'gymnastTeamChanged',
      valueBefore: program.teamsById.get(before.teamId ?? '')?.name ?? null,
      valueAfter: program.teamsById.get(after.teamId ?? '')?.name ?? null,
    },
    ...FLAG_ACTIONS.map(
      ({flag, set, unset}) =>
        before[flag] !== after[flag] && {action: after[flag] ? set : unset},
    ),
  ]);
}
