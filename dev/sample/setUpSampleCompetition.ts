import type {Program} from '@chalkmark/contract';
import {RULE_PRESETS} from '@chalkmark/scoring';
import {range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {requireFound} from '../../backend/src/http/ApiError';
import type {ApiClient} from '../apiClient';
import {
  createGymnastDetails,
  MENS_APPARATUS,
  WOMENS_APPARATUS,
} from '../fixtures/names';

export const SAMPLE_COMPETITION_NAME = 'Riverside Open';

const BOYS_CATEGORY = 'Boys U13';
const BOYS_FIRST_NAMES = [
  'Anton',
  'Bruno',
  'Cyril',
  'Emil',
  'Felix',
  'Hugo',
  'Jakub',
  'Lukas',
  'Matěj',
  'Noah',
  'Oskar',
  'Theo',
];
const ENTRIES = [
  {category: 'Girls U11', age: 10, count: 16},
  {category: 'Girls U13', age: 12, count: 14},
  {category: 'Girls U15', age: 14, count: 16},
  {category: BOYS_CATEGORY, age: 12, count: BOYS_FIRST_NAMES.length},
];

export function findIdByName(
  items: {id: string; name: string}[],
  name: string,
): string {
  return requireFound(
    items.find(item => item.name === name),
    name,
  ).id;
}

function importSampleStartList(
  api: ApiClient,
  competitionId: string,
): Promise<Program> {
  const rows = ENTRIES.flatMap(entry =>
    range(entry.count).map(index => ({...entry, index})),
  ).map(({category, age, index}, rowIndex) => {
    const details = {
      ...createGymnastDetails(rowIndex + 1),
      category,
      birthYear: new Date().getFullYear() - age + (index % 2),
    };
    return category === BOYS_CATEGORY
      ? {
          ...details,
          firstName: BOYS_FIRST_NAMES[index] ?? '',
          lastName: details.lastName.replace(/ová$/, '').replace(/á$/, 'ý'),
        }
      : {...details, team: details.clubName};
  });
  return api.importStartList({
    params: {competitionId},
    body: {
      id: randomUUID(),
      rows,
      defaultNames: {
        round: 'Round',
        squad: 'Squad',
        teamRanking: 'Girls’ teams',
      },
    },
  });
}

/** Sets up a live mixed competition: five girls' squads on four apparatus, boys on six, two vaults and teams. */
export async function setUpSampleCompetition(
  api: ApiClient,
  date: string,
  timeZone: string,
): Promise<Program> {
  const {competition} = await api.createCompetition({
    body: {
      name: SAMPLE_COMPETITION_NAME,
      venue: 'Riverside Sports Hall',
      startDate: date,
      endDate: date,
      timeZone,
    },
  });
  const params = {competitionId: competition.id};
  const {categories} = await importSampleStartList(api, competition.id);
  const boysIds = [findIdByName(categories, BOYS_CATEGORY)];
  const girlsIds = categories
    .map(category => category.id)
    .filter(id => !boysIds.includes(id));

  await api.applyApparatusSet({
    params,
    body: {
      categoryIds: girlsIds,
      names: WOMENS_APPARATUS,
    },
  });
  const {apparatus} = await api.applyApparatusSet({
    params,
    body: {
      categoryIds: boysIds,
      names: MENS_APPARATUS,
    },
  });
  await api.updatePanels({
    params,
    body: {
      categoryIds: [findIdByName(categories, 'Girls U13')],
      apparatusIds: [findIdByName(apparatus, 'Vault')],
      attemptCount: 2,
    },
  });
  await api.updatePanels({
    params,
    body: {
      categoryIds: boysIds,
      apparatusIds: apparatus.map(({id}) => id),
      fields: ['E1', 'E2', 'E3', 'D', 'NS'],
    },
  });
  await api.setRules({
    params,
    body: {categoryIds: boysIds, ruleSet: RULE_PRESETS.club},
  });

  const roundPlans = [
    {name: 'Morning', startTime: '09:30', categoryIds: boysIds, squadCount: 2},
    {
      name: 'Midday',
      startTime: '12:30',
      categoryIds: girlsIds.slice(0, 2),
      squadCount: 5,
    },
    {
      name: 'Afternoon',
      startTime: '16:00',
      categoryIds: girlsIds.slice(2),
      squadCount: 2,
    },
  ];
  for (const {name, startTime, categoryIds, squadCount} of roundPlans) {
    const {rounds} = await api.addRound({
      params,
      body: {name, date, startTime, isStartOrderRotated: true},
    });
    await api.fillRound({
      params: {...params, roundId: findIdByName(rounds, name)},
      body: {categoryIds, squadCount, squadNamePrefix: 'Squad'},
    });
  }
  return api.startCompetition({params});
}
