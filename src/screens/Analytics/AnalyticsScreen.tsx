export function AnalyticsScreen(): null {
  return null;
}
