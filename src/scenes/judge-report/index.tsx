export function JudgeReportScene(): null {
  return null;
}
