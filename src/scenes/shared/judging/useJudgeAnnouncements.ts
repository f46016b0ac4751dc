import {useEffect, useRef} from 'react';
import {useToast} from 'components/Toast';
import {useTranslation} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {useSceneNavigation} from 'scenes/routes';
import {useClient} from 'services/ClientProvider';
import {useJudging} from './JudgingProvider';

/** Announces each mark that is sent, queued or rejected while the scene has focus. */
export function useMarkAnnouncements(): void {
  const {t, formatMark} = useTranslation();
  const {showToast} = useToast();
  const {store} = useClient();
  const device = useDevice();
  const navigation = useSceneNavigation();
  useEffect(() => {
    let {marks} = store.getState().profile;
    return store.subscribe(() => {
      const {profile, session} = store.getState();
      const previousMarks = marks;
      marks = profile.marks;
      if (
        marks === previousMarks ||
        session.status !== 'signedIn' ||
        !navigation.isFocused()
      ) {
        return;
      }
      const marksById = new Map(marks.map(mark => [mark.id, mark]));
      for (const previous of previousMarks.filter(
        ({status}) => status === 'queued',
      )) {
        const mark = marksById.get(previous.id);
        const params = {
          field: previous.field,
          startNo: previous.startNo,
          value: formatMark(previous.value),
        };
        if (!mark && previous.isAttempted) {
          device.announceMessage(t('markEntry.announcements.sent', params));
        } else if (mark?.status === 'rejected') {
          showToast(t('markEntry.announcements.rejected', params), 'error');
        } else if (mark?.wasQueued && !previous.wasQueued) {
          device.announceMessage(t('markEntry.announcements.queued', params));
        }
      }
    });
  }, [device, formatMark, navigation, showToast, store, t]);
}

/** Announces a new unlock request to the panel head, and an unlock or a denial to the field's judge. */
export function useUnlockAnnouncements(): void {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {pass, unlockFields} = useJudging();
  const navigation = useSceneNavigation();
  const knownKeysRef = useRef<Set<string>>(null);
  useEffect(() => {
    const knownKeys = knownKeysRef.current;
    knownKeysRef.current = new Set();
    for (const {slot, field, isOwn, state, unlockRequest} of unlockFields) {
      const event = state === 'unlocked' ? state : unlockRequest;
      const key = `${slot.id}/${field}/${event}`;
      knownKeysRef.current.add(key);
      const isRecipient = event === 'open' ? pass.role === 'panelHead' : isOwn;
      if (
        event &&
        isRecipient &&
        knownKeys &&
        !knownKeys.has(key) &&
        navigation.isFocused()
      ) {
        showToast(
          t(`console.unlock.announcements.${event}`, {
            field,
            startNo: slot.gymnast.startNo,
          }),
          'warning',
        );
      }
    }
  }, [navigation, pass.role, showToast, t, unlockFields]);
}
