export function AccountDeletionScene(): null {
  return null;
}
