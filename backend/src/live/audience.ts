import {
  isInPassScope,
  type EncodedLiveEvent,
  type Identity,
} from '@chalkmark/contract';
import {redactRoutine} from '../routines/redactRoutine';
import type {ScopedEvent} from './notifications';

/** Identities with equal keys receive identical messages, so a message is serialised once per key. */
export function getAudienceKey(identity: Identity): string {
  if (identity.role === 'admin' || identity.role === 'viewer') {
    return identity.role;
  }
  return JSON.stringify([
    identity.role,
    identity.apparatusId,
    identity.fields,
    identity.categoryIds,
  ]);
}

/** Returns `event` as `identity` may see it, or null if it may not. */
export function projectEvent(
  {event, scope}: ScopedEvent<EncodedLiveEvent>,
  identity: Identity,
): EncodedLiveEvent | null {
  if (identity.role === 'admin') {
    return event;
  }
  const isViewer = identity.role === 'viewer';
  const categoryId = scope?.categoryId ?? '';
  switch (event.type) {
    case 'mark.state':
      return !isViewer &&
        isInPassScope(identity, event.routine.apparatusId, categoryId)
        ? {...event, routine: redactRoutine(event.routine, identity)}
        : null;
    case 'score.updated':
      return (
        isViewer
          ? scope?.isPublic
          : isInPassScope(identity, event.score.apparatusId, categoryId)
      )
        ? event
        : null;
    case 'ranking.changed':
      if (!scope?.isPublic) {
        return null;
      }
      return isViewer && scope.hasHiddenMembers
        ? {...event, tables: null}
        : event;
    case 'program.changed':
      return event;
    default:
      return null;
  }
}
