import {signInPassClient} from '../../../dev/apiClient';
import {expect, signInPass} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {
  getMarkEntry,
  pressKeys,
  sendAndConfirm,
} from '../../support/browser/judgeSteps';
import {createSubmission} from '../../support/testCompetition';

const CONSOLE_APPARATUS_NAMES = ['Vault', 'Floor'];

/** A routine totals 11.9 + 0.1 × `startNo`, and a second attempt 0.5 less. */
function getMarks(startNo, attempt) {
  return {E1: attempt * 1000, E2: 1200, D: 3000 + 100 * startNo, NS: 0};
}

async function signInRestJudge(server, credentials, fields) {
  const api = await signInPassClient(server.url, credentials);
  return {
    startRotation: async () => {},
    sendMarks: (key, _startNo, marks) =>
      Promise.all(
        fields.map(field =>
          api.submitMark({body: createSubmission(key, field, marks[field])}),
        ),
      ),
  };
}

/** This judge never chooses a gymnast: the console must offer each rotation and routine in turn. */
async function signInConsoleJudge(openPage, credentials) {
  const page = await openPage('tablet');
  await signInPass(page, credentials);
  let isFirstRotation = true;
  return {
    async startRotation(label) {
      if (!isFirstRotation) {
        await clickButton(page, `Next: ${label}`);
      }
      isFirstRotation = false;
    },
    async sendMarks(_key, startNo, marks) {
      await expect(getMarkEntry(page, startNo)).toBeVisible();
      await pressKeys(page, String(marks.E1 / 1000));
      await sendAndConfirm(page);
    },
  };
}

export async function signInPanels(server, openPage, panels) {
  const judgesByApparatusName = {};
  for (const {name, judge, panelHead} of panels) {
    judgesByApparatusName[name] = [
      CONSOLE_APPARATUS_NAMES.includes(name)
        ? await signInConsoleJudge(openPage, judge)
        : await signInRestJudge(server, judge, ['E1']),
      await signInRestJudge(server, panelHead, ['E2', 'D', 'NS']),
    ];
  }
  return judgesByApparatusName;
}

function findById(records, id) {
  return records.find(record => record.id === id);
}

export async function judgeRotation(
  program,
  round,
  rotation,
  judgesByApparatusName,
) {
  const apparatus = findById(program.apparatus, rotation.apparatusId);
  const squad = findById(round.squads, rotation.squadId);
  const judges = judgesByApparatusName[apparatus.name];
  const gymnasts = rotation.gymnastIds
    .map(id => findById(program.gymnasts, id))
    .filter(gymnast => !gymnast.isWithdrawn);
  for (const judge of judges) {
    await judge.startRotation(`Rotation ${rotation.number} · ${squad.name}`);
  }
  for (const {id: gymnastId, categoryId, startNo} of gymnasts) {
    const hasTwoAttempts =
      apparatus.name === 'Vault' &&
      findById(program.categories, categoryId).name === 'Girls';
    for (const attempt of hasTwoAttempts ? [1, 2] : [1]) {
      const key = {gymnastId, apparatusId: apparatus.id, attempt};
      for (const judge of judges) {
        await judge.sendMarks(key, startNo, getMarks(startNo, attempt));
      }
    }
  }
}
