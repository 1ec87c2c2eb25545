export function WeeklySelectionScreen(): null {
  return null;
}
