/** Compares two lists as sets. An empty `expectedValues` means that a pattern no longer matches. */
export function compareValues(
  subject: string,
  expectedValues: string[],
  actualValues: string[],
): string[] {
  if (expectedValues.length === 0) {
    return [`${subject}: found no expected value to compare with`];
  }
  return [
    ...expectedValues
      .filter(value => !actualValues.includes(value))
      .map(value => `${subject}: missing "${value}"`),
    ...actualValues
      .filter(value => !expectedValues.includes(value))
      .map(value => `${subject}: unexpected "${value}"`),
  ];
}
