import type {Role} from '@chalkmark/contract';
import {kebabCase, uniq} from 'es-toolkit';
import type {TranslationKey} from 'i18n/createTranslator';
import type {CompetitionTab, SceneName} from 'scenes/sceneParams';
import {pressControl, pressNamedControl, typeText, type Step} from './steps';

export type ScreenRole = Role | 'signedOut';

interface SceneEntry {
  role: ScreenRole;
  /** Relative to /app/. `resolvePath` replaces each `:name` with the sample's id of that name. */
  path: string;
  /** The scene's dialogs and other states, with the steps that open each. A translation key presses that button. */
  states?: Record<string, (Step | TranslationKey)[]>;
}

export interface CatalogueScreen {
  name: string;
  role: ScreenRole;
  path: string;
  steps: Step[];
}

const COMPETITION = 'competitions/:competitionId';
const PASTED_ROWS = [
  'No.;First name;Last name;Club;Category;Birth year',
  '101;Marie-Christine;von Hohenberg-Lichtenstein;TSV Unterpfaffenhofen-Germering;Girls U13;2014',
  '102;Žofie;Černá;Sokol Brno;Girls U15;2012',
  '102;Ida;Berg;Sokol Brno;Girls U15;2012',
].join('\n');

const SCENES: Record<
  Exclude<SceneName, 'CompetitionDetail'> | CompetitionTab,
  SceneEntry
> = {
  SignIn: {
    role: 'signedOut',
    path: 'sign-in',
    states: {
      admin: [pressControl('signIn.adminTab', 'tab')],
      errors: ['signIn.submit'],
      language: ['signIn.languageNamed'],
    },
  },
  AccountCode: {role: 'signedOut', path: 'account-code'},
  OrphanedMarks: {role: 'signedOut', path: 'marks-on-this-device'},
  CompetitionList: {
    role: 'admin',
    path: 'competitions',
    states: {
      new: ['competitions.create'],
      calendar: ['competitions.create', 'competitions.form.startDate'],
      timeZone: ['competitions.create', 'competitions.form.timeZone'],
    },
  },
  'start-list': {
    role: 'admin',
    path: `${COMPETITION}/start-list`,
    states: {
      add: ['startList.add'],
      discard: [
        'startList.add',
        typeText('terms.columns.lastName', 'Berg'),
        'common.cancel',
      ],
      withdraw: [pressNamedControl(/: 1 /), 'startList.actions.withdraw'],
    },
  },
  panels: {
    role: 'admin',
    path: `${COMPETITION}/panels`,
    states: {
      add: ['common.moreActions', 'panels.add'],
      set: ['panels.sets.title'],
      edit: ['panels.editPanel'],
    },
  },
  access: {
    role: 'admin',
    path: `${COMPETITION}/access`,
    states: {
      new: ['passes.create'],
      revoke: [pressNamedControl(/: Vault E1/), 'passes.revoke.action'],
    },
  },
  progress: {
    role: 'admin',
    path: `${COMPETITION}/progress`,
    states: {
      judges: [pressNamedControl(/^Vault/)],
      menu: ['competitions.menu.label'],
      close: ['competitions.close.action'],
    },
  },
  results: {
    role: 'admin',
    path: `${COMPETITION}/results`,
    states: {finalise: ['results.finalise.action']},
  },
  export: {
    role: 'admin',
    path: `${COMPETITION}/export`,
    states: {diplomas: ['exports.items.diplomas.title']},
  },
  StartListImport: {
    role: 'admin',
    path: `${COMPETITION}/import`,
    states: {
      preview: [
        typeText('startListImport.source.pastedName', PASTED_ROWS),
        'startListImport.source.readPasted',
        'startListImport.mapping.more',
      ],
    },
  },
  Categories: {
    role: 'admin',
    path: `${COMPETITION}/categories`,
    states: {
      rules: ['categories.rules.title'],
      order: ['setup.reorder'],
      split: ['common.moreActions', 'categories.split.title'],
    },
  },
  Schedule: {
    role: 'admin',
    path: `${COMPETITION}/rounds`,
    states: {
      round: ['schedule.round.add'],
      fill: ['schedule.fill.title'],
      members: ['schedule.squad.addMembers'],
    },
  },
  Teams: {
    role: 'admin',
    path: `${COMPETITION}/teams`,
    states: {ranking: ['teams.ranking.add'], team: ['teams.team.edit']},
  },
  ScoreDetail: {
    role: 'admin',
    path: `${COMPETITION}/routines/:scoredGymnastId/:apparatusId/1`,
    states: {
      dispute: ['scoreDetail.dialogs.dispute.title'],
      move: ['scoreDetail.dialogs.move.title'],
    },
  },
  PaperEntry: {
    role: 'admin',
    path: `${COMPETITION}/paper-slips?apparatusId=:apparatusId`,
  },
  AuditLog: {role: 'admin', path: `${COMPETITION}/audit-log`},
  JudgeReport: {role: 'admin', path: `${COMPETITION}/judges-report`},
  Awards: {role: 'admin', path: `${COMPETITION}/awards/:categoryId`},
  Settings: {
    role: 'admin',
    path: 'settings',
    states: {
      invite: ['settings.colleagues.invite'],
      password: ['settings.password.title'],
    },
  },
  AccountDeletion: {role: 'admin', path: 'settings/deletion'},
  JudgeConsole: {
    role: 'judge',
    path: 'console',
    states: {rotations: ['console.chooseRotation']},
  },
  MarkEntry: {
    role: 'judge',
    path: 'console/:unscoredGymnastId/1',
    states: {confirm: [pressNamedControl(/^2$/), 'markEntry.send']},
  },
  MarkQueue: {role: 'judge', path: 'waiting-marks'},
  Rankings: {role: 'viewer', path: `${COMPETITION}/rankings`},
  HallScreen: {role: 'viewer', path: `${COMPETITION}/hall`},
};

/** Scenes that look different for another role or other parameters. */
const SCENE_VARIANTS: Record<string, SceneEntry> = {
  AccountCodeRequest: {role: 'signedOut', path: 'account-code?step=request'},
  PanelHeadConsole: {role: 'panelHead', path: SCENES.JudgeConsole.path},
  PanelHeadMarkEntry: {role: 'panelHead', path: SCENES.MarkEntry.path},
  MarkEntrySent: {role: 'judge', path: 'console/:scoredGymnastId/1'},
  TeamRankings: {
    role: 'viewer',
    path: `${COMPETITION}/rankings?rankingId=:teamRankingId`,
  },
};

/** Every scene, tab and main dialog. No step changes data, so the order is free. */
export const SCREENS: CatalogueScreen[] = Object.entries({
  ...SCENES,
  ...SCENE_VARIANTS,
}).flatMap(([sceneName, {role, path, states}]) =>
  Object.entries({'': [], ...states}).map(([stateName, steps]) => ({
    name: kebabCase(`${sceneName} ${stateName}`),
    role,
    path,
    steps: steps.map(step =>
      typeof step === 'string' ? pressControl(step) : step,
    ),
  })),
);

export const SCREEN_ROLES: ScreenRole[] = uniq(SCREENS.map(({role}) => role));
