export function UnreadableDataScreen(): null {
  return null;
}
