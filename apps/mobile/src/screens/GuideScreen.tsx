export function GuideScreen(): null {
  return null;
}
