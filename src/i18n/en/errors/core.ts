export const coreErrors = {
  OFFLINE: 'No connection to the server. Check the Wi-Fi and try again.',
  STORAGE_FAILED:
    'This device’s storage is full or unavailable. Free some space and try again.',
  PASS_OPEN_IN_OTHER_TAB:
    'This pass is already open in another tab. Use that tab, or close it and try again.',
  INVALID_INPUT:
    'The value for “%{field}” is not valid. Check it and try again.',
  FORBIDDEN: 'Your access does not cover this. Ask the administrator.',
  NOT_FOUND: 'This no longer exists. It may have been deleted or moved.',
  COMPETITION_READ_ONLY:
    'The competition is closed. Reopen it to make changes.',
  COMPETITION_NOT_STARTED: 'The competition is still a draft. Go live first.',
  CATEGORY_FINAL:
    'This category’s result is final. The administrator must reopen it first.',
  REASON_REQUIRED: 'Marks already exist, so this change needs a reason.',
  NAME_TAKEN: 'This name is already in use. Choose another.',
  LIMIT_REACHED: 'That would exceed the limit of %{limit}.',
  BODY_TOO_LARGE: 'This is too large to send.',
  TOO_MANY_REQUESTS: 'Too many tries. Wait a few minutes and try again.',
  INTERNAL_ERROR: 'Something went wrong. Try again in a moment.',
  SERVICE_UNAVAILABLE:
    'The server is not available right now. Try again in a moment.',
  INVALID_CREDENTIALS:
    'These sign-in details are not right. Check them and try again.',
  SESSION_ENDED: 'Your sign-in has ended. Sign in again.',
  LICENCE_EXPIRED: 'Licence expired',
  CLUB_SUSPENDED: 'The club’s account is suspended',
  PASS_REVOKED: 'This password was revoked – ask the administrator.',
  PASS_NOT_VALID_TODAY: 'Password not valid today',
  COMPETITION_NOT_LIVE: 'Competition not live yet',
  COMPETITION_CLOSED: 'Competition closed',
  PASS_IN_USE: 'This password is in use on another device.',
  ALREADY_SUBMITTED: 'Already submitted – ask the administrator.',
  MARK_ID_REUSED:
    'The server holds a different version of this mark. Check it and send it again.',
  REVISION_OUTDATED:
    'This routine was changed in the meantime. Check it and try again.',
  FIELD_NOT_IN_PANEL: 'This field is not part of the routine’s panel.',
  GYMNAST_WITHDRAWN: 'This gymnast has withdrawn.',
  ROUTINE_NOT_JUDGED: 'This routine is set to zero or did not start.',
  FIELD_NOT_SENT: 'This field has no sent mark.',
  ROUTINE_HAS_NO_MARKS: 'This routine has no marks to move.',
  TARGET_HAS_MARKS: 'That routine already has marks. Swap the two instead.',
  ALREADY_DISPUTED: 'This routine is already disputed.',
  NOT_DISPUTED: 'This dispute has already been settled.',
  NO_OPEN_UNLOCK_REQUEST: 'This request has already been answered.',
};
