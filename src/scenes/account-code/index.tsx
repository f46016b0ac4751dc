export function AccountCodeScene(): null {
  return null;
}
