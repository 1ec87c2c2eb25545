export function TopicsScreen(): null {
  return null;
}
