import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {expect, it, onTestFinished} from 'vitest';

function runCommand(content) {
  const directory = mkdtempSync(join(tmpdir(), 'start-list-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  const path = join(directory, 'list.csv');
  writeFileSync(path, content);
  return spawnSync('npm', ['run', '-s', 'read-start-list', '--', path], {
    encoding: 'utf8',
  });
}

it('prints valid rows on stdout and row errors on stderr', () => {
  expect(
    runCommand(
      'St.č.;Jméno;Oddíl;Kat.;Ročník\n1;Eva Malá;Sokol, Brno;U10;2017\nx;Jana Tichá;Sokol;U10;\n',
    ),
  ).toMatchObject({
    status: 0,
    stdout:
      'start_no,first_name,last_name,club,category,birth_year\n1,Eva,Malá,"Sokol, Brno",U10,2017\n',
    stderr: 'Row 3, column A (startNo), value "x": START_NO_INVALID\n',
  });
});

it('exits with status 1 if the file is rejected', () => {
  expect(runCommand(Buffer.from('Name\nMia Müller', 'latin1'))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('CSV UTF-8'),
  });
});
