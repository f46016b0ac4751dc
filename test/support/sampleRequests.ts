import {routes} from '@chalkmark/contract';
import {RULE_PRESETS} from '@chalkmark/scoring';
import {mapValues, pick} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {createImportBody, SAMPLE_DATE} from './sampleClub';
import {createEmail} from './testAccounts';

const JUDGE_ROUTE_NAMES = ['submitMark', 'requestUnlock'];
const name = 'New name';
const reason = 'Jury decision';
const language = 'en';

function buildAccountBodies({competition, judgeApi, invitation, ids}) {
  const {email, password} = competition.club.admin;
  return {
    signInAdmin: {email, password},
    signInPass: {
      ...pick(judgeApi.pass, ['code', 'password']),
      deviceId: randomUUID(),
      shouldReplaceDevice: true,
    },
    inviteColleague: {email: createEmail(), displayName: name, language},
    requestPasswordReset: {email, language},
    redeemAccountCode: invitation,
    requestAccountDeletion: {
      transfers: [{competitionId: ids.competitionId, adminId: ids.colleagueId}],
    },
  };
}

function buildCompetitionBodies({judgeApi, ids}) {
  const details = {
    name,
    venue: 'Town hall',
    startDate: SAMPLE_DATE,
    endDate: SAMPLE_DATE,
    timeZone: 'UTC',
  };
  const passRights = {
    label: name,
    fields: ['E3'],
    categoryIds: [ids.categoryId],
    validDays: [SAMPLE_DATE],
  };
  return {
    createCompetition: {...details, sourceCompetitionId: ids.competitionId},
    updateCompetition: {...details, spreadThreshold: '0.30'},
    reopenCompetition: {reason},
    createPasses: {
      passes: [{...passRights, role: 'judge', apparatusId: ids.apparatusId}],
    },
    updatePass: passRights,
    resetPassPasswords: {passIds: [ids.passId]},
    exportPassSlips: {
      language,
      serverUrl: 'https://scores.example.org',
      passes: [pick(judgeApi.pass, ['id', 'password'])],
    },
  };
}

function buildRuleBodies({ids}) {
  const scope = {categoryIds: [ids.categoryId], reason};
  const apparatusIds = [ids.unmarkedApparatusId, ids.apparatusId];
  return {
    applyApparatusSet: {...scope, names: ['Beam', 'Vault']},
    addApparatus: {...scope, name},
    renameApparatus: {name},
    reorderApparatus: {apparatusIds},
    deleteApparatus: {reason},
    setCategoryApparatus: {apparatusIds, reason},
    updatePanels: {
      ...scope,
      apparatusIds,
      fields: ['E1', 'D'],
      attemptCount: 2,
    },
    removePanelField: {...scope, field: 'E4'},
    addCategory: {name},
    renameCategory: {name},
    reorderCategories: scope,
    deleteCategory: {reason},
    mergeCategory: {targetCategoryId: ids.secondCategoryId, reason},
    splitCategory: {minBirthYear: 2028, olderName: 'A', youngerName: 'B'},
    setRules: {...scope, ruleSet: RULE_PRESETS.international},
    reopenCategory: {reason},
    setCategoryHeldBack: {isHeldBack: true},
  };
}

function buildStartListBodies({ids}) {
  const {categoryId, squadId, teamId} = ids;
  const categoryIds = [categoryId];
  const gymnastIds = [ids.gymnastId];
  const gymnast = {
    startNo: 60,
    firstName: 'Mia',
    lastName: 'Berg',
    clubName: 'Lakeside',
    birthYear: 2019,
    category: {id: categoryId},
    squadId,
    teamId,
    isGuest: false,
    isHidden: false,
  };
  const round = {
    name,
    date: SAMPLE_DATE,
    startTime: '09:30',
    isStartOrderRotated: false,
  };
  const squad = {name, firstApparatusId: ids.apparatusId};
  const teamRanking = {name, categoryIds, countingScoreCount: 3};
  return {
    addGymnast: gymnast,
    updateGymnast: {...gymnast, isWithdrawn: false, reason},
    readStartList: {text: 'Start number,Last name,Category\n70,Berg,Under 12'},
    importStartList: createImportBody(70),
    addRound: round,
    updateRound: round,
    fillRound: {categoryIds, squadCount: 2, squadNamePrefix: 'Squad'},
    addSquad: squad,
    updateSquad: squad,
    assignSquad: {squadId, gymnastIds},
    setStartOrder: {squadId, gymnastIds},
    addTeamRanking: teamRanking,
    updateTeamRanking: {...teamRanking, reason},
    addTeam: {name, gymnastIds},
    updateTeam: {name, gymnastIds},
    setTeamPenalty: {penalty: '1.000', reason},
  };
}

function buildJudgingBodies({competition}) {
  const sentField = {field: 'E1', revision: 0, reason};
  const newMark = {field: 'E2', revision: 0, value: '0.70'};
  const transfer = {version: 2, target: competition.getRoutineKey(1), reason};
  return {
    submitMark: {
      ...competition.getRoutineKey(),
      ...newMark,
      id: randomUUID(),
      clientCreatedAt: `${SAMPLE_DATE}T00:00:00Z`,
      wasQueued: true,
    },
    unlockField: sentField,
    voidMark: sentField,
    enterMarks: {marks: [{...newMark, shouldReplace: false}], reason},
    moveMarks: transfer,
    swapMarks: transfer,
    setOutcome: {outcome: 'zero', reason},
    openDispute: {reason},
    resolveDispute: {resolution: 'rejected', reason},
    requestUnlock: sentField,
    denyUnlockRequest: sentField,
  };
}

function buildQueries({ids: {apparatusId, categoryId, gymnastId, passId}}) {
  const scope = {rankingId: categoryId, apparatusId, language};
  return {
    listAuditEntries: {gymnastId, passId, action: 'markSent', beforeId: '9999'},
    exportResults: {...scope, format: 'csv'},
    exportMarks: {...scope, format: 'csv'},
    exportAuditLog: {language, format: 'csv'},
    exportSignOffSheets: scope,
    exportStartOrder: scope,
    exportScoreSlips: scope,
    exportDiplomas: {...scope, maxRank: '3'},
  };
}

/** For the routes that need a record in another state than the default one. */
function buildParamOverrides({ids}) {
  return {
    deleteCompetition: {competitionId: ids.draftCompetitionId},
    startCompetition: {competitionId: ids.draftCompetitionId},
    reopenCompetition: {competitionId: ids.closedCompetitionId},
    anonymiseCompetition: {competitionId: ids.closedCompetitionId},
    deleteApparatus: {apparatusId: ids.unmarkedApparatusId},
    deleteCategory: {categoryId: ids.emptyCategoryId},
    finaliseCategory: {categoryId: ids.emptyCategoryId},
    resolveDispute: {gymnastId: ids.disputedGymnastId},
  };
}

/** Builds one request in wire form for each route. Each succeeds on the unchanged records of `sampleClub`. */
export function buildSampleRequests(sampleClub) {
  const {competition, judgeApi, ids} = sampleClub;
  const bodies = {
    ...buildAccountBodies(sampleClub),
    ...buildCompetitionBodies(sampleClub),
    ...buildRuleBodies(sampleClub),
    ...buildStartListBodies(sampleClub),
    ...buildJudgingBodies(sampleClub),
  };
  const queries = buildQueries(sampleClub);
  const paramOverrides = buildParamOverrides(sampleClub);
  return mapValues(routes, (route, routeName) => ({
    routeName,
    token: JUDGE_ROUTE_NAMES.includes(routeName)
      ? judgeApi.token
      : competition.adminApi.token,
    params: pick(
      {
        ...ids,
        rankingId: ids.categoryId,
        attempt: '1',
        ...paramOverrides[routeName],
      },
      Object.keys(route.params?.shape ?? {}),
    ),
    query: queries[routeName] ?? {},
    body: bodies[routeName],
  }));
}
