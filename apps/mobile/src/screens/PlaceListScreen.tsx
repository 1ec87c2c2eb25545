export function PlaceListScreen(): null {
  return null;
}
