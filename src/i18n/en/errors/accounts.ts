export const accountsErrors = {
  ACCOUNT_CODE_INVALID:
    'This code does not match the address, or no longer works. Check both, or ask for a new code.',
  ACCOUNT_EXISTS:
    'This address already has an account. Its owner can use “Forgot password”.',
  MAIL_NOT_CONFIGURED:
    'This server cannot send e-mail. Ask its operator to set %{setting}.',
  MAIL_NOT_SENT:
    'The e-mail could not be sent. Check the address and try again.',
};
