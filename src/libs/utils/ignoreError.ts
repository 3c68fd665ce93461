/** A rejection handler for work that a later launch, foreground or change repeats. */
export function ignoreError(): void {}
