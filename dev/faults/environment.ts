import type {IndexedProgram} from '@chalkmark/contract';
import {FIELDS} from '@chalkmark/scoring';
import {QueryObserver} from '@tanstack/react-query';
import {noop, range} from 'es-toolkit';
import {createLiveQueries} from 'data/queries/liveQueries';
import {signInAdminClient} from '../apiClient';
import {FakeDevice} from '../fakes/FakeDevice';
import {insertClub} from '../fixtures/insertClub';
import {insertCompetition} from '../fixtures/insertCompetition';
import {insertPass, type PassOptions} from '../fixtures/insertPass';
import {WOMENS_APPARATUS} from '../fixtures/names';
import {
  createScratchDeployment,
  type ScratchDeployment,
} from '../scratchDeployment';
import type {SeededRandom} from '../SeededRandom';
import type {ServerProcess} from '../serverProcess';
import {FaultProxy} from './FaultProxy';
import {SimulatedJudge} from './SimulatedJudge';

const CATEGORY_NAMES = ['Junior', 'Senior'];
const JUDGE_COUNT = WOMENS_APPARATUS.length * FIELDS.length;
const SCREEN_COUNT = 10;
const REQUEST_TIMEOUT_MS = 3000;
const STORAGE_WRITE_DELAY_MS = 15;

export interface FaultEnvironment extends ScratchDeployment {
  program: IndexedProgram;
  adminToken: string | null;
  servers: ServerProcess[];
  proxy: FaultProxy;
  judges: SimulatedJudge[];
  screens: FakeDevice[];
}

function observeRankings({client}: FakeDevice, program: IndexedProgram): void {
  const queries = createLiveQueries(
    client.repositories,
    program.competition.id,
  );
  for (const {id} of program.categories) {
    new QueryObserver(client.queryClient, queries.getRanking(id)).subscribe(
      noop,
    );
  }
}

/** Starts two production servers on one scratch database, and signs in judges who have `fieldCount` fields to fill between them. */
export async function startFaultEnvironment(
  random: SeededRandom,
  fieldCount: number,
): Promise<FaultEnvironment> {
  const deployment = await createScratchDeployment();
  const {database, startServer} = deployment;
  const servers = await Promise.all([startServer(), startServer()]);
  const proxy = new FaultProxy(
    () => servers.map(server => server.port),
    random.fork(),
  );
  const proxyUrl = await proxy.listen();

  const club = await insertClub(database);
  const program = await insertCompetition(database, club, {
    apparatusNames: WOMENS_APPARATUS,
    categoryNames: CATEGORY_NAMES,
    gymnastsPerCategory: Math.ceil(
      fieldCount / JUDGE_COUNT / CATEGORY_NAMES.length,
    ),
  });

  async function signInDevice(passOptions: PassOptions): Promise<FakeDevice> {
    const device = new FakeDevice(proxyUrl, {
      requestTimeoutMs: REQUEST_TIMEOUT_MS,
    });
    const client = await device.launchApp();
    await client.session.signInPass(
      await insertPass(database, program, passOptions),
    );
    device.writeDelayMs = STORAGE_WRITE_DELAY_MS;
    return device;
  }

  const seats = program.apparatus.flatMap(({id: apparatusId}) =>
    FIELDS.map(field => ({apparatusId, field, seatRandom: random.fork()})),
  );
  const judges = await Promise.all(
    seats.map(async ({apparatusId, field, seatRandom}, seatIndex) => {
      const gymnasts = program.gymnasts.filter(
        (_gymnast, index) => index * JUDGE_COUNT + seatIndex < fieldCount,
      );
      const device = await signInDevice({apparatusId, fields: [field]});
      return new SimulatedJudge(
        device,
        {competitionId: program.competition.id, apparatusId, field, gymnasts},
        seatRandom,
      );
    }),
  );
  const screens = await Promise.all(
    range(SCREEN_COUNT).map(() => signInDevice({role: 'viewer'})),
  );
  screens.forEach(screen => observeRankings(screen, program));

  return {
    ...deployment,
    program,
    adminToken: (await signInAdminClient(proxyUrl, club.admin)).token,
    servers,
    proxy,
    judges,
    screens,
    close: async () => {
      [...judges.map(judge => judge.device), ...screens].forEach(device =>
        device.killApp(),
      );
      proxy.close();
      await deployment.close();
    },
  };
}
