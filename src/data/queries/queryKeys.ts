/** Every query under this prefix is refetched after a reconnect and after a change to the set-up. */
export function getCompetitionKey(
  competitionId: string,
  ...parts: unknown[]
): unknown[] {
  return ['competition', competitionId, ...parts];
}

/** Every query under this prefix is also refetched after a `dashboard.changed` event. */
export function getDashboardKey(
  competitionId: string,
  ...parts: unknown[]
): unknown[] {
  return getCompetitionKey(competitionId, 'dashboard', ...parts);
}

/** Holds the percentage of an export's latest `export.progress` event. It is never fetched. */
export function getExportProgressKey(exportId: string | undefined): unknown[] {
  return ['exportProgress', exportId];
}
