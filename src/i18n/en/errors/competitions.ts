export const competitionsErrors = {
  UNKNOWN_TIME_ZONE:
    'The server does not know this time zone. Choose one from the list.',
  COMPETITION_NOT_DRAFT: 'This competition has already gone live.',
  COMPETITION_STILL_OPEN: 'This competition is not closed.',
  COMPETITION_ANONYMISED:
    'This competition is anonymised and cannot be reopened.',
  COMPETITION_HAS_NO_GYMNASTS: 'Add at least one gymnast before going live.',
  COMPETITION_HAS_NO_APPARATUS: 'Add apparatus before going live.',
  PASS_ALREADY_REVOKED: 'This pass is revoked. Issue a new one.',
};
