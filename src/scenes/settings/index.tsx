export function SettingsScene(): null {
  return null;
}
