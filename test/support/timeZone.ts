import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process`, and only the original's TZ changes `Date`.
const hostEnvironment = runInThisContext('process').env;

/** A `describe` block whose tests run with `timeZone`, an IANA name, as the local time zone. */
export function describeInTimeZone(timeZone: string, defineTests: () => void) {
  describe(`in ${timeZone}`, () => {
    let previousTimeZone: string | undefined;

    beforeAll(() => {
      previousTimeZone = hostEnvironment.TZ;
      hostEnvironment.TZ = timeZone;
      expect(new Date(0).toLocaleString('en')).toBe(new Date(0).toLocaleString('en', { timeZone }));
    });

    afterAll(() => {
      if (previousTimeZone === undefined) {
        delete hostEnvironment.TZ;
      } else {
        hostEnvironment.TZ = previousTimeZone;
      }
    });

    defineTests();
  });
}
