import type { DecidedHold, Hold, HoldStatus } from './hold';

export function isActiveHold(hold: Hold): boolean {
  return hold.decidedAt === null;
}

export function isDecidedHold(hold: Hold): hold is DecidedHold {
  return hold.decidedAt !== null;
}

export function isSkippedHold(hold: Hold): hold is DecidedHold {
  return hold.status === 'skipped';
}

/** Returns the holds that have `status`, earliest end first. */
export function listHoldsByStatus(holds: Hold[], status: HoldStatus): Hold[] {
  return holds
    .filter(hold => hold.status === status)
    .sort((first, second) => first.endsAt - second.endsAt);
}

/**
 * An undecided hold is ready exactly while `nowMs >= endsAt`, so setting the clock back makes it
 * wait again. Returns the same array when no status changes.
 */
export function refreshHoldStatuses(holds: Hold[], nowMs: number): Hold[] {
  const isStale = ({ status, endsAt }: Hold): boolean =>
    nowMs >= endsAt ? status === 'waiting' : status === 'ready';
  if (!holds.some(isStale)) {
    return holds;
  }
  return holds.map(hold =>
    isStale(hold) ? { ...hold, status: hold.status === 'waiting' ? 'ready' : 'waiting' } : hold,
  );
}
