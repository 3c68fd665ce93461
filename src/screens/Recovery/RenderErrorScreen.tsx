export function RenderErrorScreen(): null {
  return null;
}
