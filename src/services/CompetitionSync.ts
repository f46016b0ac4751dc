import type {LiveEvent} from '@chalkmark/contract';
import {
  hashKey,
  matchQuery,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryFilters,
} from '@tanstack/react-query';
import {isEqual, noop} from 'es-toolkit';
import {createLiveQueries, type LiveQueries} from 'data/queries/liveQueries';
import {patchLatestScores, patchRanking} from 'data/queries/patches';
import {
  getCompetitionKey,
  getDashboardKey,
  getExportProgressKey,
} from 'data/queries/queryKeys';
import {mergeRoutines} from 'data/queries/routineIndex';
import {setIdentity, syncClock} from 'data/redux/profileSlice';
import {setConnectionStatus} from 'data/redux/sessionSlice';
import type {Unsubscribe} from 'platform/clientAdapters';
import {AppError, isRetryableError} from 'repositories/AppError';
import {LiveConnection} from './LiveConnection';
import type {ServiceContext, SessionHandle} from './serviceContext';

/** Keeps the cached queries of one competition current: it subscribes, refetches, and then patches them from events. */
export class CompetitionSync {
  readonly competitionId: string;
  private readonly context: ServiceContext;
  private readonly session: SessionHandle;
  private readonly onSubscribed: () => void;
  private readonly queries: LiveQueries;
  private readonly connection: LiveConnection;
  private readonly cleanups: Unsubscribe[];
  /** The newest program version that the server has announced. Null while there is no subscription. */
  private programVersion: number | null = null;
  /** Identifies the latest refetch. Only that one may report the data as current. */
  private refetchId = 0;
  private isDashboardOutdated = false;
  private isRefetchingDashboard = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    context: ServiceContext,
    session: SessionHandle,
    competitionId: string,
    onSubscribed: () => void = noop,
  ) {
    this.competitionId = competitionId;
    this.context = context;
    this.session = session;
    this.onSubscribed = onSubscribed;
    this.queries = createLiveQueries(context.repositories, competitionId);
    this.connection = new LiveConnection({
      serverUrl: session.serverUrl,
      token: session.token,
      competitionId,
      timings: context.timings,
      openSocket: context.adapters.openSocket,
      onEvent: event => this.handleEvent(event),
      onDisconnect: () => {
        this.programVersion = null;
        this.markStale();
      },
      onUnauthorized: session.expire,
    });
    this.cleanups = [
      context.adapters.lifecycle.subscribeToResume(() =>
        this.connection.connect(),
      ),
      context.queryClient
        .getQueryCache()
        .subscribe(event => this.handleCacheEvent(event)),
    ];
    context.store.dispatch(setConnectionStatus('connecting'));
    this.connection.connect();
  }

  stop(): void {
    this.isDashboardOutdated = false;
    this.cancelRefetch();
    this.cleanups.forEach(cleanup => cleanup());
    this.connection.disconnect();
  }

  private handleCacheEvent(event: QueryCacheNotifyEvent): void {
    if (
      !matchQuery(
        {queryKey: getCompetitionKey(this.competitionId)},
        event.query,
      )
    ) {
      return;
    }
    const error: unknown =
      event.type === 'updated' &&
      event.action.type === 'error' &&
      event.action.error;
    if (error instanceof AppError && isRetryableError(error)) {
      this.markStale();
    }
    if (event.type === 'updated' || event.type === 'observerRemoved') {
      this.removeOutdatedQuery(event.query);
    }
  }

  /** Results that are outdated and off screen are not refetched. The next screen would show them as current. */
  private removeOutdatedQuery(query: Query): void {
    if (
      query.state.isInvalidated &&
      query.getObserversCount() === 0 &&
      !matchQuery({queryKey: this.queries.program.queryKey}, query) &&
      !matchQuery({queryKey: getDashboardKey(this.competitionId)}, query)
    ) {
      this.context.queryClient.getQueryCache().remove(query);
    }
  }

  private handleEvent(event: LiveEvent): void {
    const {queryPatcher, store} = this.context;
    switch (event.type) {
      case 'mark.state':
        queryPatcher.applyPatch(
          this.queries.getRoutines(event.routine.apparatusId),
          routines => mergeRoutines(routines, [event.routine]),
        );
        break;
      case 'score.updated':
        queryPatcher.applyPatch(this.queries.scores, scores =>
          mergeRoutines(scores, [event.score]),
        );
        queryPatcher.applyPatch(this.queries.latestScores, scores =>
          patchLatestScores(scores, event.score),
        );
        break;
      case 'ranking.changed':
        queryPatcher.applyPatch(
          this.queries.getRanking(event.rankingId),
          ranking => patchRanking(ranking, event),
        );
        break;
      case 'subscribed':
        store.dispatch(syncClock(event.localTime));
        this.onSubscribed();
        void this.refetchCompetition(event.programVersion);
        break;
      case 'program.changed':
        void this.refetchCompetition(event.programVersion);
        break;
      case 'dashboard.changed':
        void this.refetchDashboard();
        break;
      case 'export.progress':
        this.context.queryClient.setQueryData(
          getExportProgressKey(event.exportId),
          event.percentage,
        );
        break;
      case 'pass.revoked':
        this.session.expire('PASS_REVOKED');
        break;
      case 'heartbeat':
        break;
    }
  }

  private cancelRefetch(): void {
    this.refetchId++;
    clearTimeout(this.retryTimer);
  }

  /** Reports the data as stale. While the socket is subscribed, it also schedules another refetch. */
  private markStale(): void {
    const {programVersion} = this;
    this.cancelRefetch();
    this.context.store.dispatch(setConnectionStatus('offline'));
    if (programVersion !== null) {
      this.retryTimer = setTimeout(
        () => this.refetchCompetition(programVersion),
        this.context.timings.retryDelayMs,
      );
    }
  }

  private async refetchQueries(filters: QueryFilters): Promise<void> {
    const {queryClient} = this.context;
    // Invalidation alone would reuse a first request that is in flight, and that request may predate the change.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  /** Events during a refetch cause one more after it. Restarting it each time would never finish on a slow link. */
  private async refetchDashboard(): Promise<void> {
    this.isDashboardOutdated = true;
    if (this.isRefetchingDashboard) {
      return;
    }
    this.isRefetchingDashboard = true;
    while (this.isDashboardOutdated) {
      this.isDashboardOutdated = false;
      await this.refetchQueries({
        queryKey: getDashboardKey(this.competitionId),
      });
    }
    this.isRefetchingDashboard = false;
  }

  /** A judge's fields and categories can be edited while she is signed in. A viewer's rights cannot. */
  private async refetchIdentity(refetchId: number): Promise<void> {
    const {repositories, store} = this.context;
    if (store.getState().profile.identity?.role === 'viewer') {
      return;
    }
    const identity = await repositories.auth.getIdentity().catch(() => null);
    if (refetchId !== this.refetchId) {
      return;
    }
    if (!identity) {
      this.markStale();
    } else if (!isEqual(identity, store.getState().profile.identity)) {
      store.dispatch(
        setIdentity({serverUrl: this.session.serverUrl, identity}),
      );
    }
  }

  private async refetchCompetition(programVersion: number): Promise<void> {
    const {queryClient, store} = this.context;
    this.programVersion = programVersion;
    this.cancelRefetch();
    const {refetchId} = this;
    const programKey = this.queries.program.queryKey;
    const currentQueryHash =
      queryClient.getQueryData(programKey)?.version === programVersion
        ? hashKey(programKey)
        : null;
    await Promise.all([
      this.refetchQueries({
        queryKey: getCompetitionKey(this.competitionId),
        predicate: query => query.queryHash !== currentQueryHash,
      }),
      this.refetchIdentity(refetchId),
    ]);
    if (refetchId === this.refetchId) {
      store.dispatch(setConnectionStatus('online'));
    }
  }
}
