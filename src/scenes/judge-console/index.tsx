export function JudgeConsoleScene(): null {
  return null;
}
