export const exportsErrors = {
  PASSWORD_OUTDATED:
    'One of these passes has been revoked or given a new password. Issue new passwords and print again.',
  NOTHING_TO_EXPORT: 'There is nothing to export for this selection yet.',
};
