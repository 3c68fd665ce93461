const HOUR_MS = 3_600_000;

/**
 * The product's rules, restated without any code from `src/`. Each command returns whether the
 * rules accept it.
 */
export function createReferenceModel(startMs: number) {
  const holds = new Map();
  const goals = new Map();
  let nowMs = startMs;
  let isPlus = false;

  const isActive = hold => hold?.decision === null;
  const isReady = hold => isActive(hold) && nowMs >= hold.endsAt;
  const getStatus = hold => hold.decision ?? (isReady(hold) ? 'ready' : 'waiting');
  const listHolds = isMatch => [...holds.values()].filter(isMatch);
  const canAddGoal = () => isPlus || [...goals.values()].every(goal => goal.archived);
  const getOpenGoalId = goalId => (goals.get(goalId)?.archived === false ? goalId : null);

  const sumSkipped = isMatch =>
    listHolds(hold => hold.decision === 'skipped' && isMatch(hold)).reduce(
      (total, hold) => total + hold.price,
      0,
    );

  function startCooldown(requestedHours) {
    const cooldownHours = isPlus ? requestedHours : 72;
    return { cooldownHours, startedAt: nowMs, endsAt: nowMs + cooldownHours * HOUR_MS };
  }

  function applyIf(isAllowed, applyChange) {
    if (isAllowed) {
      applyChange();
    }
    return isAllowed;
  }

  function detachHolds(isMatch) {
    listHolds(isMatch).forEach(hold => Object.assign(hold, { goalId: null }));
  }

  const commands = {
    createHold(id, { price, currency, goalId, cooldownHours }) {
      const fields = { price, currency, goalId: getOpenGoalId(goalId) };
      const hold = { id, ...fields, ...startCooldown(cooldownHours), decision: null };
      return (
        holds.has(id) ||
        applyIf(isPlus || listHolds(isActive).length < 5, () => holds.set(id, hold))
      );
    },
    editHold(id, { price, currency, goalId, cooldownHours }) {
      const hold = holds.get(id);
      return applyIf(isActive(hold), () => {
        Object.assign(hold, { price, currency, goalId: getOpenGoalId(goalId) });
        if (isPlus && !isReady(hold) && cooldownHours !== hold.cooldownHours) {
          const endsAt = Math.max(nowMs, hold.startedAt + cooldownHours * HOUR_MS);
          Object.assign(hold, { cooldownHours, endsAt });
        }
      });
    },
    decideHold(id, decision) {
      const hold = holds.get(id);
      return applyIf(isReady(hold), () => Object.assign(hold, { decision, decidedAt: nowMs }));
    },
    extendHold(id) {
      const hold = holds.get(id);
      return applyIf(isReady(hold) && (isPlus || !hold.isExtended), () =>
        Object.assign(hold, startCooldown(hold.cooldownHours), { isExtended: true }),
      );
    },
    undoDecision(id) {
      const hold = holds.get(id);
      const elapsedHours = hold?.decision ? (nowMs - hold.decidedAt) / HOUR_MS : Infinity;
      return applyIf(elapsedHours >= 0 && elapsedHours <= 24, () =>
        Object.assign(hold, { decision: null, goalId: getOpenGoalId(hold.goalId) }),
      );
    },
    deleteHold(id) {
      holds.delete(id);
      return true;
    },
    createGoal: ({ id, currency, targetMinor }) =>
      goals.has(id) ||
      applyIf(canAddGoal(), () => goals.set(id, { id, currency, targetMinor, archived: false })),
    editGoal: (id, { targetMinor }) =>
      applyIf(goals.has(id), () => Object.assign(goals.get(id), { targetMinor })),
    archiveGoal: id =>
      applyIf(goals.has(id), () => {
        Object.assign(goals.get(id), { archived: true });
        detachHolds(hold => hold.goalId === id && isActive(hold));
      }),
    restoreGoal: id =>
      applyIf(goals.has(id) && (!goals.get(id).archived || canAddGoal()), () =>
        Object.assign(goals.get(id), { archived: false }),
      ),
    deleteGoal(id) {
      goals.delete(id);
      detachHolds(hold => hold.goalId === id);
      return true;
    },
  };

  return {
    commands,
    advanceClock(durationMs) {
      nowMs += durationMs;
    },
    setPlus(isEntitled) {
      isPlus = isEntitled;
    },
    getMoneySaved: currency => sumSkipped(hold => hold.currency === currency),
    listExpectedHolds: () =>
      [...holds.values()].map(hold => {
        const { id, price, currency, goalId, endsAt } = hold;
        return { id, price, currency, goalId, endsAt, status: getStatus(hold) };
      }),
    listExpectedGoals: () =>
      [...goals.values()].map(goal => ({
        ...goal,
        creditedMinor: sumSkipped(
          hold => hold.goalId === goal.id && hold.currency === goal.currency,
        ),
      })),
  };
}
