export function EventDetailScreen(): null {
  return null;
}
