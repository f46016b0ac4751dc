export function HallScreenScene(): null {
  return null;
}
