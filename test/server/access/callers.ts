import {addDays} from '@chalkmark/contract';
import {signInPassClient} from '../../../dev/apiClient';
import {insertCompetition} from '../../../dev/fixtures/insertCompetition';
import {insertPass} from '../../../dev/fixtures/insertPass';
import {SAMPLE_DATE} from '../../support/sampleClub';
import {createTestCompetition} from '../../support/testCompetition';

/**
 * Signs in the callers of the access tables. `dayOffset` is the day on which a caller acts, and
 * `unauthorizedCode` the error code of her 401 responses.
 */
export async function signInCallers(server, {competition, judgeApi, ids}) {
  const {adminApi, callRoute, club, createPassApi} = competition;
  const role = 'panelHead';
  const apparatusId = ids.unmarkedApparatusId;
  const signInPass = async options => (await createPassApi(options)).token;

  const otherProgram = await insertCompetition(server.database, club, {
    date: SAMPLE_DATE,
  });
  const otherPassApi = await signInPassClient(
    server.url,
    await insertPass(server.database, otherProgram, {role}),
  );
  const headToken = await signInPass({role});
  const revokedApi = await createPassApi({role});
  return {
    noAuth: {token: '', unauthorizedCode: 'SESSION_ENDED'},
    viewer: {token: await signInPass({role: 'viewer'})},
    judge: {token: judgeApi.token},
    otherJudge: {token: await signInPass({apparatusId})},
    head: {token: headToken},
    otherHead: {token: await signInPass({role, apparatusId})},
    otherPass: {token: otherPassApi.token},
    admin: {token: adminApi.token},
    otherAdmin: {token: (await createTestCompetition(server)).adminApi.token},
    revoked: {
      token: revokedApi.token,
      revoke: () => callRoute('revokePass', {}, {passId: revokedApi.pass.id}),
      unauthorizedCode: 'PASS_REVOKED',
    },
    dayEnded: {
      token: headToken,
      dayOffset: 1,
      unauthorizedCode: 'PASS_NOT_VALID_TODAY',
    },
    expiredPass: {
      token: await signInPass({
        role,
        validDays: [SAMPLE_DATE, addDays(SAMPLE_DATE, 2)],
      }),
      dayOffset: 2,
      unauthorizedCode: 'LICENCE_EXPIRED',
    },
    expiredAdmin: {
      token: adminApi.token,
      dayOffset: 2,
      unauthorizedCode: 'LICENCE_EXPIRED',
    },
  };
}
