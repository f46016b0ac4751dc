export function ScheduleScene(): null {
  return null;
}
