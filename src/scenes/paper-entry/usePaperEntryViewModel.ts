import {reasonSchema} from '@chalkmark/contract';
import {isSameRoutine} from '@chalkmark/scoring';
import {unionBy} from 'es-toolkit';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useToast} from 'components/Toast';
import type {PaperSlip} from 'data/redux/storedProfile';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {usePaperSlips} from 'scenes/shared/queries/usePaperSlips';
import {useClient} from 'services/ClientProvider';
import {
  EMPTY_DRAFT,
  toSlipDraft,
  type SlipContent,
  type SlipDraft,
} from './slipDraft';

const MAX_RECENT_SLIP_COUNT = 10;

export interface ListedSlip extends PaperSlip {
  isSaved: boolean;
}

export interface PaperEntryViewModel {
  /** Undefined if the competition has no apparatus. */
  apparatusId: string | undefined;
  selectApparatus(apparatusId: string): void;
  reason: string;
  isReasonValid: boolean;
  setReason(reason: string): void;
  draft: SlipDraft;
  setDraft(draft: SlipDraft): void;
  lastSlip: PaperSlip | undefined;
  /** Every unsaved slip and then the latest saved ones, newest first. */
  slips: ListedSlip[];
  enqueueSlip(content: SlipContent): void;
  reviewSlip(slip: PaperSlip): void;
  discardSlip(id: string): void;
}

export function usePaperEntryViewModel(
  requestedApparatusId: string | undefined,
): PaperEntryViewModel {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {paperSlipQueue} = useClient();
  const navigation = useSceneNavigation();
  const program = useProgram();
  const unsavedSlips = usePaperSlips();
  const [reason, setReason] = useState(t('scoreDetail.reasons.paperSlip'));
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [recentSlips, setRecentSlips] = useState<PaperSlip[]>([]);
  const apparatus =
    program.apparatusById.get(requestedApparatusId ?? '') ??
    program.apparatus[0];

  function enqueueSlip(content: SlipContent): void {
    const slip = {
      ...content,
      id: generateUuid(),
      competitionId: program.competition.id,
      reason: reason.trim(),
      errorCode: null,
    };
    paperSlipQueue
      .enqueueSlip(slip)
      .catch(() => showToast(t('paperEntry.errors.notStored'), 'error'));
    setRecentSlips(slips => [slip, ...slips].slice(0, MAX_RECENT_SLIP_COUNT));
    const reviewedSlip = unsavedSlips.find(
      ({id}) => id === draft.reviewedSlipId,
    );
    if (reviewedSlip && isSameRoutine(reviewedSlip, slip)) {
      discardSlip(reviewedSlip.id);
    }
    setDraft(EMPTY_DRAFT);
  }

  function discardSlip(id: string): void {
    paperSlipQueue.removeSlip(id);
    setRecentSlips(slips => slips.filter(slip => slip.id !== id));
  }

  return {
    apparatusId: apparatus?.id,
    selectApparatus: apparatusId => {
      navigation.setParams({apparatusId});
      setDraft({...draft, attempt: 1});
    },
    reason,
    isReasonValid: reasonSchema.safeParse(reason).success,
    setReason,
    draft,
    setDraft,
    lastSlip: recentSlips[0],
    slips: unionBy<ListedSlip, string>(
      unsavedSlips.map(slip => ({...slip, isSaved: false})).reverse(),
      recentSlips.map(slip => ({...slip, isSaved: true})),
      slip => slip.id,
    ),
    enqueueSlip,
    reviewSlip: slip => {
      navigation.setParams({apparatusId: slip.apparatusId});
      setDraft(toSlipDraft(program, slip));
    },
    discardSlip,
  };
}
