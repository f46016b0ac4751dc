import {
  CLOSE_CODE_FORBIDDEN,
  CLOSE_CODE_UNAUTHORIZED,
  type EncodedLiveEvent,
} from '@chalkmark/contract';
import type {WebSocket} from 'ws';
import {authenticateClient} from '../auth/authenticate';
import {assertCompetitionAccess} from '../auth/authorize';
import {isPrincipalCurrent, type Principal} from '../auth/principal';
import {getLocalTime} from '../clock';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {readProgram, readProgramVersion} from '../program/readCompetition';
import {describeError} from '../utilities/describeError';
import {getAudienceKey, projectEvent} from './audience';
import type {Notification, ScopedEvent} from './notifications';
import {Outbox} from './Outbox';
import {PresenceTracker} from './PresenceTracker';
import {sendMessage, serializeMessage} from './sendMessage';

const CLOSE_CODE_TRY_AGAIN = 1013;

interface Subscription {
  socket: WebSocket;
  competitionId: string;
  principal: Principal;
  audienceKey: string;
}

/** Delivers each committed event to the sockets of this process that may see it. */
export class SubscriptionHub {
  private readonly subscriptionsBySocket = new Map<WebSocket, Subscription>();
  private readonly subscriptionsByCompetitionId = new Map<
    string,
    Set<Subscription>
  >();
  private readonly outbox = new Outbox();
  private readonly presence: PresenceTracker;
  /** Counts changes to access rights and programs, so that `subscribe` can detect one that raced with its queries. */
  private changeCount = 0;

  constructor(private readonly context: ServerContext) {
    this.presence = new PresenceTracker(context);
  }

  /** Authenticates `socket` and adds it to a competition, or closes it with the reason. Never rejects. */
  async subscribe(
    socket: WebSocket,
    tokenHash: string,
    competitionId: string,
  ): Promise<void> {
    const {database, waitForTurn} = this.context;
    await waitForTurn();
    const changeCountBefore = this.changeCount;
    try {
      const principal = await authenticateClient(this.context, tokenHash);
      await assertCompetitionAccess(database, principal, competitionId);
      const programVersion = await readProgramVersion(database, competitionId);
      const localTime = await this.readLocalTime(principal, competitionId);
      if (!this.context.isListening()) {
        socket.close(CLOSE_CODE_TRY_AGAIN);
      } else if (this.changeCount !== changeCountBefore) {
        await this.subscribe(socket, tokenHash, competitionId);
      } else if (socket.readyState === socket.OPEN) {
        this.addSubscription({
          socket,
          competitionId,
          principal,
          audienceKey: getAudienceKey(principal.identity),
        });
        sendMessage(
          socket,
          serializeMessage([{type: 'subscribed', programVersion, localTime}]),
        );
      }
    } catch (error) {
      this.closeWithError(socket, error);
    }
  }

  unsubscribe(socket: WebSocket): void {
    const subscription = this.subscriptionsBySocket.get(socket);
    if (!subscription) {
      return;
    }
    this.subscriptionsBySocket.delete(socket);
    const siblings = this.subscriptionsByCompetitionId.get(
      subscription.competitionId,
    );
    siblings?.delete(subscription);
    if (siblings?.size === 0) {
      this.subscriptionsByCompetitionId.delete(subscription.competitionId);
    }
    this.presence.changeSocketCount(subscription.principal.identity, -1);
  }

  /** Authenticates `socket` again if its day or its session has ended. */
  recheckExpiry(socket: WebSocket): void {
    const subscription = this.subscriptionsBySocket.get(socket);
    if (
      subscription &&
      !isPrincipalCurrent(subscription.principal, this.context.clock.getNow())
    ) {
      this.resubscribe(subscription);
    }
  }

  handleNotification(notification: Notification): void {
    if (notification.type === 'access') {
      this.recheckAccess(notification.subjectId);
      return;
    }
    for (const {event} of notification.events) {
      if (event.type === 'program.changed') {
        this.changeCount++;
        this.context.programCache.evictBefore(
          notification.competitionId,
          event.programVersion,
        );
      }
    }
    this.broadcastEvents(notification.competitionId, notification.events);
  }

  disconnectAll(): void {
    this.changeCount++;
    for (const socket of [...this.subscriptionsBySocket.keys()]) {
      this.unsubscribe(socket);
      socket.close(CLOSE_CODE_TRY_AGAIN);
    }
  }

  close(): Promise<void> {
    return this.presence.stop();
  }

  /** An administrator's own time zone is her club's, which may differ from the competition's. */
  private async readLocalTime(
    principal: Principal,
    competitionId: string,
  ): Promise<string> {
    const {timeZone} =
      principal.identity.role === 'admin'
        ? (await readProgram(this.context, competitionId)).competition
        : principal;
    return getLocalTime(this.context.clock.getNow(), timeZone);
  }

  private addSubscription(subscription: Subscription): void {
    const siblings =
      this.subscriptionsByCompetitionId.get(subscription.competitionId) ??
      new Set();
    this.subscriptionsByCompetitionId.set(
      subscription.competitionId,
      siblings.add(subscription),
    );
    this.subscriptionsBySocket.set(subscription.socket, subscription);
    this.presence.changeSocketCount(subscription.principal.identity, 1);
  }

  /** The socket receives nothing until it passes the checks again. A second `subscribed` event makes its client refetch. */
  private resubscribe({socket, principal, competitionId}: Subscription): void {
    this.unsubscribe(socket);
    this.subscribe(socket, principal.tokenHash, competitionId);
  }

  private recheckAccess(subjectId: string): void {
    this.changeCount++;
    for (const subscription of [...this.subscriptionsBySocket.values()]) {
      const {principal, competitionId} = subscription;
      if (
        [
          principal.clubId,
          competitionId,
          principal.identity.id,
          principal.tokenHash,
        ].includes(subjectId)
      ) {
        this.resubscribe(subscription);
      }
    }
  }

  private broadcastEvents(
    competitionId: string,
    events: ScopedEvent<EncodedLiveEvent>[],
  ): void {
    const now = this.context.clock.getNow();
    const messagesByAudienceKey = new Map<string, Buffer | null>();
    for (const subscription of this.subscriptionsByCompetitionId.get(
      competitionId,
    ) ?? []) {
      const {socket, principal, audienceKey} = subscription;
      if (!isPrincipalCurrent(principal, now)) {
        this.resubscribe(subscription);
        continue;
      }
      let message = messagesByAudienceKey.get(audienceKey);
      if (message === undefined) {
        const visibleEvents = events.flatMap(
          event => projectEvent(event, principal.identity) ?? [],
        );
        message =
          visibleEvents.length > 0 ? serializeMessage(visibleEvents) : null;
        messagesByAudienceKey.set(audienceKey, message);
      }
      if (message) {
        this.outbox.enqueueMessage(socket, message);
      }
    }
    this.outbox.flushMessages();
  }

  private closeWithError(socket: WebSocket, error: unknown): void {
    if (!(error instanceof ApiError)) {
      this.context.logger.warn(describeError(error), 'subscription failed');
      socket.close(CLOSE_CODE_TRY_AGAIN);
      return;
    }
    if (error.body.code === 'PASS_REVOKED') {
      sendMessage(socket, serializeMessage([{type: 'pass.revoked'}]));
    }
    socket.close(
      error.status === 401 ? CLOSE_CODE_UNAUTHORIZED : CLOSE_CODE_FORBIDDEN,
      error.body.code,
    );
  }
}
