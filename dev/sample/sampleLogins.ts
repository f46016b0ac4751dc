export const SAMPLE_ADMIN = {
  email: 'organiser@example.org',
  password: 'CHALK-MARKS-ADMIN',
};
export const EMPTY_CLUB_ADMIN = {
  email: 'new-club@example.org',
  password: 'CHALK-MARKS-EMPTY',
};

export const SAMPLE_PASSWORDS = {
  judge: 'JUDGE-CHALK-MARKS',
  panelHead: 'PANEL-CHALK-MARKS',
  viewer: 'WATCH-CHALK-MARKS',
};

export function formatSampleLogins(competitionCode: string): string {
  return [
    'Administrator tab',
    `  Live sample competition   ${SAMPLE_ADMIN.email}   ${SAMPLE_ADMIN.password}`,
    `  Club with no data         ${EMPTY_CLUB_ADMIN.email}    ${EMPTY_CLUB_ADMIN.password}`,
    `Judge / viewer tab, competition code ${competitionCode}`,
    `  Judge, beam E2            ${SAMPLE_PASSWORDS.judge}`,
    `  Panel head, beam          ${SAMPLE_PASSWORDS.panelHead}`,
    `  Viewer                    ${SAMPLE_PASSWORDS.viewer}`,
  ].join('\n');
}
