import {
  getFieldEntry,
  type FieldEntry,
  type Gymnast,
} from '@chalkmark/contract';
import type {Field} from '@chalkmark/scoring';
import {delay} from 'es-toolkit';
import {createLiveQueries} from 'data/queries/liveQueries';
import {findRoutine} from 'data/queries/routineIndex';
import type {MarkDraft} from 'services/MarkQueue';
import type {FakeDevice} from '../fakes/FakeDevice';
import {drawMarkValue} from '../fixtures/drawMarkValue';
import type {SeededRandom} from '../SeededRandom';

const MAX_PAUSE_MS = 700;

interface JudgeAssignment {
  competitionId: string;
  apparatusId: string;
  field: Field;
  gymnasts: Gymnast[];
}

/** Enters marks for one field through the app's own queue, acting only on what its client shows. */
export class SimulatedJudge {
  /** The marks that the app has reported as stored. */
  readonly confirmedMarks: MarkDraft[] = [];
  /** If set, the app is killed right after the next confirmation, which is the worst moment. */
  onNextRestart: (() => void) | null = null;

  constructor(
    readonly device: FakeDevice,
    private readonly assignment: JudgeAssignment,
    private readonly random: SeededRandom,
  ) {}

  async run(stopSignal: AbortSignal): Promise<void> {
    while (!stopSignal.aborted) {
      await delay(this.random.drawInteger(0, MAX_PAUSE_MS));
      const gymnast = this.findNextGymnast();
      if (gymnast) {
        await this.enterMark(gymnast);
      }
      if (this.onNextRestart) {
        this.onNextRestart();
        await this.device.launchApp();
        this.onNextRestart = null;
      }
    }
  }

  isIdle(): boolean {
    const {marks} = this.device.client.store.getState().profile;
    return (
      !this.onNextRestart &&
      !this.findNextGymnast() &&
      marks.every(mark => mark.status === 'rejected')
    );
  }

  getShownEntry(gymnastId: string): FieldEntry {
    const {competitionId, apparatusId, field} = this.assignment;
    const {queryClient, repositories} = this.device.client;
    const routines = queryClient.getQueryData(
      createLiveQueries(repositories, competitionId).getRoutines(apparatusId)
        .queryKey,
    );
    return getFieldEntry(
      findRoutine(routines, {gymnastId, apparatusId, attempt: 1}),
      field,
    );
  }

  /** The judge enters each revision of a field once and trusts the app from then on. */
  private findNextGymnast(): Gymnast | undefined {
    return this.assignment.gymnasts.find(({id}) => {
      const {revision} = this.getShownEntry(id);
      return !this.confirmedMarks.some(
        mark => mark.gymnastId === id && mark.revision === revision,
      );
    });
  }

  private async enterMark({id: gymnastId, startNo}: Gymnast): Promise<void> {
    const {apparatusId, field} = this.assignment;
    const {revision} = this.getShownEntry(gymnastId);
    const draft = {
      gymnastId,
      apparatusId,
      attempt: 1,
      field,
      value: drawMarkValue(this.random, field),
      revision,
      startNo,
      apparatusName: '',
    };
    await this.device.client.markQueue.enqueueMarks([draft]);
    this.confirmedMarks.push(draft);
  }
}
