export function MapPickerScreen(): null {
  return null;
}
