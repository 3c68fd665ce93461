import { useMemo, type ReactElement, type ReactNode } from 'react';
import { getDayStart } from '../domain/time/calendar';
import { createFormatter } from '../libs/format/createFormatter';
import { useServices } from '../libs/hooks/useAppStore';
import { useClockValue } from '../libs/hooks/useClockValue';
import { FormatterContext } from '../libs/hooks/useFormatter';

/** Renews the formatter whenever the local day changes, so "Today" is always today. */
export function FormatterProvider({ children }: { children: ReactNode }): ReactElement {
  const { appInfo } = useServices();
  const todayStartMs = useClockValue(getDayStart);
  const formatter = useMemo(() => createFormatter(appInfo, todayStartMs), [appInfo, todayStartMs]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
