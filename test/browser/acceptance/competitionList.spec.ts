import {insertClub} from '../../../dev/fixtures/insertClub';
import {expect, signInAdmin, test} from '../../support/browser/browserTest';

test('acceptance 1: a new administrator sees the empty competition list', async ({
  server,
  openPage,
}) => {
  const {admin} = await insertClub(server.database);
  const page = await openPage();
  await signInAdmin(page, admin);
  await expect(
    page.getByText('No competitions yet – create one.', {exact: true}),
  ).toBeVisible();
});
