export const MAX_GOAL_NAME_LENGTH = 60;
/** In UTF-16 code units. The longest standard emoji has 15. */
export const MAX_GOAL_EMOJI_LENGTH = 32;

export interface GoalInput {
  name: string;
  emoji: string | null;
  targetMinor: number;
}

/** Times are epoch milliseconds. */
export interface Goal extends GoalInput {
  id: string;
  /** Fixed at creation. */
  currency: string;
  /** Derived from skipped holds by `recomputeGoalCredits`, as is `reachedAt`. */
  creditedMinor: number;
  reachedAt: number | null;
  archived: boolean;
  createdAt: number;
  updatedAt: number;
}
