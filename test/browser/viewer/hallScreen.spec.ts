import {range} from 'es-toolkit';
import {
  expect,
  signInAdmin,
  signInPass,
  test,
  VIEWPORTS,
} from '../../support/browser/browserTest';
import {
  expectRowOrder,
  openViewerPage,
  readRowsTopDown,
} from '../../support/browser/rankingSteps';
import {createResultsCompetition} from '../../support/testResults';

const PAGE_DURATION_MS = 10_000;
const LONG_DETAILS = {
  firstName: 'Maximiliane-Friederike Anastasia',
  lastName: 'von Hohenlohe-Waldenburg-Schillingsfürst',
  clubName:
    'Turn- und Sportvereinigung Niederkassel-Lülsdorf-Ranzel von 1908 e. V.',
};

async function openHallScreen(openPage, competition) {
  const page = await openViewerPage(openPage, competition, 'tv');
  await page.getByRole('button', {name: 'Hall screen'}).click();
  await expect(
    page.getByRole('button', {name: 'Leave the hall screen'}),
  ).toBeVisible();
  return page;
}

/** Opens the app without a path, as a launch does, once the preference has been written. */
async function relaunchApp(page, expectedIdentityPattern) {
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState()))
    .toMatch(new RegExp(`hallScreenIdentityId\\W+${expectedIdentityPattern}`));
  await page.goto('/app/');
}

/** Lists the text of each row or tile that leaves the window, and each text that leaves its row or tile. */
function listOverflowingTexts(page) {
  return page
    .getByRole('row')
    .or(page.getByRole('group'))
    .evaluateAll(containers => {
      const isInside = (element, container) => {
        const inner = element.getBoundingClientRect();
        const outer = container.getBoundingClientRect();
        // A line box is taller than its glyphs.
        const tolerance = element.children.length === 0 ? inner.height / 5 : 0;
        return (
          inner.left >= outer.left &&
          inner.right <= outer.right &&
          inner.top + tolerance >= outer.top &&
          inner.bottom - tolerance <= outer.bottom
        );
      };
      return containers
        .flatMap(container =>
          isInside(container, container.ownerDocument.documentElement)
            ? [...container.querySelectorAll('[dir]')].filter(
                text => text.textContent && !isInside(text, container),
              )
            : [container],
        )
        .map(element => element.textContent);
    });
}

test('a new score shows with D, E, NS and its rank, and its row moves up', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server);
  await competition.enterTotals([13_000, 12_000]);
  const page = await openHallScreen(openPage, competition);
  await expectRowOrder(page.getByRole('row'), [/^1 Ada/, /^2 Bára/]);

  await competition.enterTotal(12_500, 1, 1);

  await expect(page.getByRole('group', {name: 'Floor'})).toHaveText(
    'Floor Place 1 overall Bára Benešová 12.500 D 3.500 E 9.000 NS 0.000',
    {useInnerText: true},
  );
  await expectRowOrder(page.getByRole('row'), [
    /^1 Bára .* 24\.500$/,
    /^2 Ada .* 1\/2 13\.000$/,
  ]);
});

test('the hall screen pages through every row of every category and team', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server, {
    categoryNames: ['Under 10', 'Under 12'],
    gymnastsPerCategory: 10,
  });
  await competition.addTeamRanking({Reds: [0, 10]});
  await competition.enterTotals(range(12).map(index => 14_000 - index * 100));
  const page = await openPage('tv');
  await page.clock.install();
  await signInPass(page, await competition.createPass({role: 'viewer'}));
  await page.getByRole('button', {name: 'Hall screen'}).click();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();

  const expectedPages = [
    {name: 'Under 10', ranks: range(1, 9)},
    {name: 'Under 10', ranks: [9, 10]},
    {name: 'Under 12', ranks: [1, 2]},
    {name: 'Club teams', ranks: [1]},
    {name: 'Under 10', ranks: range(1, 9)},
  ];
  for (const {name, ranks} of expectedPages) {
    await expectRowOrder(
      page.getByRole('table', {name}).getByRole('row'),
      ranks.map(rank => `^${rank} `),
    );
    await page.clock.fastForward(PAGE_DURATION_MS);
  }
});

test('no row, tile or long name is cut at any window size', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server, {
    apparatusNames: range(8).map(index => `Schwebebalken Halle ${index + 1}`),
    gymnastsPerCategory: 16,
  });
  for (const index of range(16)) {
    await competition.updateGymnast(index, LONG_DETAILS);
    await competition.enterTotal(14_000 - index * 100, index, index % 8);
  }
  const page = await openHallScreen(openPage, competition);
  for (const viewport of [
    ...Object.values(VIEWPORTS),
    {width: 640, height: 360},
    {width: 1080, height: 1920},
    {width: 2560, height: 700},
  ]) {
    await page.setViewportSize(viewport);
    await expect(page.getByRole('group')).toHaveCount(8);
    await expect
      .poll(() => readRowsTopDown(page.getByRole('row')))
      .toContainEqual(expect.stringContaining(LONG_DETAILS.lastName));
    await expect
      .poll(() => listOverflowingTexts(page), {
        message: JSON.stringify(viewport),
      })
      .toEqual([]);
  }
});

test('the hall screen continues after a reload and a server restart', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server);
  await competition.enterTotal(12_000, 0);
  const page = await openHallScreen(openPage, competition);
  await page.reload();
  await expectRowOrder(page.getByRole('row'), [/Ada/]);

  await server.restart(() =>
    expect(page.getByRole('heading', {name: /may be stale/})).toBeVisible(),
  );
  await competition.enterTotal(13_000, 1);

  await expectRowOrder(page.getByRole('row'), [/Bára/, /Ada/]);
  await expect(page.getByRole('heading', {name: 'Spring Cup'})).toBeVisible();
});

test('a relaunch returns to the hall screen until the viewer leaves it', async ({
  server,
  openPage,
}) => {
  const page = await openHallScreen(
    openPage,
    await createResultsCompetition(server),
  );
  await expect(
    page.getByText('Rankings appear with the first score'),
  ).toBeVisible();
  await relaunchApp(page, '[0-9a-f]');
  await page.getByRole('button', {name: 'Leave the hall screen'}).click();
  await expect(page.getByRole('row', {name: 'Ada'})).toBeVisible();
  await relaunchApp(page, 'null');
  await expect(page.getByRole('heading', {name: 'Rankings'})).toBeVisible();
});

for (const role of ['viewer', 'administrator']) {
  test(`hiding a gymnast and holding back a category reach the ${role}'s open hall screen`, async ({
    server,
    openPage,
  }) => {
    const competition = await createResultsCompetition(server);
    await competition.enterTotal(12_000, 0);
    const page =
      role === 'viewer'
        ? await openHallScreen(openPage, competition)
        : await openPage('tv');
    if (role === 'administrator') {
      await signInAdmin(
        page,
        competition.club.admin,
        `competitions/${competition.id}/hall`,
      );
    }
    const screen = page.getByRole('main');
    await expect(page.getByRole('group', {name: 'Beam'})).toContainText(
      'Ada Albrecht',
    );

    await competition.updateGymnast(0, {isHidden: true});
    await expectRowOrder(page.getByRole('row'), [/^1 Gymnast 1\/2 12\.000$/]);
    await expect(screen).not.toContainText(/Ada|Riverside/);

    await competition.setHeldBack(true);
    await expect(screen).toContainText('held back until the awards');
    await expect(screen).not.toContainText('12.000');

    await competition.setHeldBack(false);
    await expectRowOrder(page.getByRole('row'), [/12\.000/]);
  });
}
