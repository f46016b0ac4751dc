export function SignInScene(): null {
  return null;
}
