import type {IndexedProgram} from '@chalkmark/contract';
import {LRUCache} from 'lru-cache';
import type {Database} from '../database/database';
import {loadProgram} from './loadProgram';

const MAX_CACHED_GYMNAST_COUNT = 50_000;
const MAX_CACHED_PROGRAM_COUNT = 200;

/** Holds the newest known program of each competition. Callers read the version from the database, so no entry is ever stale. */
export interface ProgramCache {
  findProgram(
    competitionId: string,
    version: number,
  ): IndexedProgram | undefined;
  /** `database` must be a snapshot, or hold the competition's lock, at the committed `version`. */
  getProgram(
    database: Database,
    competitionId: string,
    version: number,
  ): Promise<IndexedProgram>;
  /** Frees an outdated program, so that erased names do not stay in memory. */
  evictBefore(competitionId: string, version: number): void;
}

export function createProgramCache(): ProgramCache {
  const programs = new LRUCache<string, IndexedProgram>({
    max: MAX_CACHED_PROGRAM_COUNT,
    maxSize: MAX_CACHED_GYMNAST_COUNT,
    sizeCalculation: program => program.gymnasts.length + 1,
  });

  function findProgram(
    competitionId: string,
    version: number,
  ): IndexedProgram | undefined {
    const program = programs.get(competitionId);
    return program?.version === version ? program : undefined;
  }

  function isCachedBefore(competitionId: string, version: number): boolean {
    return (programs.peek(competitionId)?.version ?? -1) < version;
  }

  return {
    findProgram,
    getProgram: async (database, competitionId, version) => {
      const program =
        findProgram(competitionId, version) ??
        (await loadProgram(database, competitionId));
      if (isCachedBefore(competitionId, version)) {
        programs.set(competitionId, program);
      }
      return program;
    },
    evictBefore: (competitionId, version) => {
      if (isCachedBefore(competitionId, version)) {
        programs.delete(competitionId);
      }
    },
  };
}
