import type {Gymnast} from '@chalkmark/contract';
import {minBy} from 'es-toolkit';

type Entrant = Pick<Gymnast, 'categoryId' | 'clubName' | 'teamId'>;

interface SquadProfile {
  id: string;
  memberCount: number;
  categoryIds: Set<string>;
  clubNames: Set<string>;
  teamIds: Set<string | null>;
}

/** Chooses squads for gymnasts who are entered after the squads were filled. */
export class SquadAllocator {
  private readonly profilesById = new Map<string, SquadProfile>();

  constructor(gymnasts: readonly Gymnast[]) {
    gymnasts.forEach(gymnast => this.addMember(gymnast.squadId, gymnast));
  }

  /** Of the squads that hold her category, returns the one with her team, else her club, else the smallest. */
  allocateSquad(entrant: Entrant): string | null {
    const {categoryId, clubName, teamId} = entrant;
    const profiles = [...this.profilesById.values()].filter(profile =>
      profile.categoryIds.has(categoryId),
    );
    const candidates = [
      profiles.filter(profile => teamId && profile.teamIds.has(teamId)),
      profiles.filter(profile => clubName && profile.clubNames.has(clubName)),
    ].find(matches => matches.length > 0);
    const squadId =
      minBy(candidates ?? profiles, profile => profile.memberCount)?.id ?? null;
    this.addMember(squadId, entrant);
    return squadId;
  }

  private addMember(squadId: string | null, entrant: Entrant): void {
    if (squadId === null) {
      return;
    }
    const profile = this.profilesById.get(squadId) ?? {
      id: squadId,
      memberCount: 0,
      categoryIds: new Set(),
      clubNames: new Set(),
      teamIds: new Set(),
    };
    profile.memberCount += 1;
    profile.categoryIds.add(entrant.categoryId);
    profile.clubNames.add(entrant.clubName);
    profile.teamIds.add(entrant.teamId);
    this.profilesById.set(squadId, profile);
  }
}
