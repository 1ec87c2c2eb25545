export function PlaceDetailScreen(): null {
  return null;
}
