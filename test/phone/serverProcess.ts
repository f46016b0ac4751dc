import {once} from 'node:events';
import {seedSampleData} from '../../dev/sample/seedSampleData';
import {fetchSampleIds} from '../../dev/screens/sampleIds';
import {createTestCompetition} from '../support/testCompetition';
import {startTestServer} from '../support/testServer';

// The child process of startServerProcess.ts. It responds to each command with one message.
const server = await startTestServer();
let competition;

const commands = {
  async createCompetition() {
    competition = await createTestCompetition(server);
    return {competitionId: competition.id, admin: competition.club.admin};
  },
  seedSample: async () =>
    fetchSampleIds(
      server.url,
      await seedSampleData(server.database, server.url),
    ),
  createPass: options => competition.createPass(options),
  fetchRoutine: gymnastIndex =>
    competition.fetchRoutine(competition.getRoutineKey(gymnastIndex)),
};

process.on('message', async ({name, argument}) => {
  process.send({result: await commands[name](argument)});
});
process.send({result: server.url});
await once(process, 'disconnect');
await server.close();
