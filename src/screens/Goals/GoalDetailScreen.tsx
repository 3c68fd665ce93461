export function GoalDetailScreen(): null {
  return null;
}
