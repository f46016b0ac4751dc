export function PanelsTab(): null {
  return null;
}
