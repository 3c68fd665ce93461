export function GoalFormScreen(): null {
  return null;
}
