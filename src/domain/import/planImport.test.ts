import { buildData, buildGoal, buildHold, NOW_MS } from '../../../test/support/builders';
import { hasImportChanges, planImport } from './planImport';

const hold = buildHold({ url: 'https://lamps.example/desk' });
const goal = buildGoal();

function buildNewerVersion(record, changes = {}) {
  return { ...record, ...changes, updatedAt: record.updatedAt + 1 };
}

function buildPoint(id) {
  return { id, holdId: hold.id, price: 3500, checkedAt: NOW_MS };
}

function createPlan(stored, imported, { storedPaths = [], archivedPaths = [] } = {}) {
  const settings = { currency: 'EUR' };
  return planImport(
    buildData(stored),
    { exportedAt: NOW_MS, holds: [], goals: [], pricePoints: [], settings, ...imported },
    { storedPaths: new Set(storedPaths), archivedPaths: new Set(archivedPaths) },
  );
}

describe('records', () => {
  test('adds unknown ids and keeps the stored records', () => {
    const otherHold = buildHold();

    const plan = createPlan({ holds: [hold] }, { holds: [otherHold], goals: [goal] });

    expect(plan.mergedData).toMatchObject({ holds: [hold, otherHold], goals: [goal] });
    expect(plan.counts).toMatchObject({ addedHolds: 1, addedGoals: 1, replacedHolds: 0 });
  });

  test('replaces records that the file changed later', () => {
    const imported = { holds: [buildNewerVersion(hold)], goals: [buildNewerVersion(goal)] };

    const plan = createPlan({ holds: [hold], goals: [goal] }, imported);

    expect(plan.mergedData).toMatchObject(imported);
    expect(plan.counts).toMatchObject({ addedHolds: 0, replacedHolds: 1, replacedGoals: 1 });
  });

  test.each([
    ['later', buildNewerVersion(hold)],
    ['at the same time', hold],
  ])('changes nothing when the stored hold was changed %s', (_, storedHold) => {
    const plan = createPlan({ holds: [storedHold] }, { holds: [{ ...hold, title: 'Other' }] });

    expect(plan.mergedData.holds).toEqual([storedHold]);
    expect(hasImportChanges(plan)).toBe(false);
  });

  test.each([
    ['reattaches an unchanged hold to', hold, goal.id],
    ['keeps an edited hold detached from', buildNewerVersion(hold), null],
  ])('%s a deleted goal that the file restores', (_, storedHold, expectedGoalId) => {
    const imported = { holds: [{ ...hold, goalId: goal.id }], goals: [goal] };

    const plan = createPlan({ holds: [storedHold] }, imported);

    expect(plan.mergedData.holds[0].goalId).toBe(expectedGoalId);
  });
});

describe('settings', () => {
  test('are imported into an app with no holds', () => {
    expect(createPlan({}, {}).mergedData.settings.currency).toBe('EUR');
  });

  test('are kept in an app with holds', () => {
    expect(createPlan({ holds: [hold] }, {}).mergedData.settings).toEqual(buildData().settings);
  });
});

describe('price points', () => {
  const stored = { holds: [hold], pricePoints: [buildPoint('stored')] };
  const importedPoints = [buildPoint('imported')];
  const olderHold = { ...hold, updatedAt: hold.updatedAt - 1 };

  test.each([
    ['wins', buildNewerVersion(hold), ['stored', 'imported']],
    ['loses', olderHold, ['stored', 'imported']],
    ['wins with another link', buildNewerVersion(hold, { url: 'https://a.example' }), ['imported']],
    ['loses with another currency', { ...olderHold, currency: 'JPY' }, ['stored']],
  ])('when the imported hold %s', (_, importedHold, expectedIds) => {
    const plan = createPlan(stored, { holds: [importedHold], pricePoints: importedPoints });

    expect(plan.mergedData.pricePoints).toEqual(expectedIds.map(buildPoint));
  });

  test('are not added twice', () => {
    expect(createPlan(stored, stored).mergedData.pricePoints).toEqual(stored.pricePoints);
  });

  test('are not added without their hold', () => {
    expect(createPlan({}, { pricePoints: importedPoints }).mergedData.pricePoints).toEqual([]);
  });
});

describe('photos', () => {
  const stored = { holds: [{ ...hold, imagePath: 'stored.jpg' }] };
  const unchanged = { holds: [{ ...hold, imagePath: 'exported.jpg' }] };
  const newer = { holds: [buildNewerVersion(hold, { imagePath: 'exported.jpg' })] };
  const storedPaths = ['stored.jpg'];
  const archivedPaths = ['exported.jpg'];

  test('a replaced hold keeps its photo when the file has none to offer', () => {
    const plan = createPlan(stored, newer, { storedPaths });

    expect(plan.mergedData.holds[0].imagePath).toBe('stored.jpg');
    expect(plan.missingPhotoCount).toBe(0);
  });

  test('a replaced hold takes the archived photo', () => {
    const plan = createPlan(stored, newer, { storedPaths, archivedPaths });

    expect(plan.newPhotoPaths).toEqual(['exported.jpg']);
  });

  test('a hold that is not replaced keeps its photo', () => {
    expect(createPlan(stored, unchanged, { storedPaths, archivedPaths }).newPhotoPaths).toEqual([]);
  });

  test('a hold whose photo file is missing takes the archived photo', () => {
    expect(createPlan(stored, unchanged, { archivedPaths }).newPhotoPaths).toEqual(archivedPaths);
  });

  test('a photo that the user has removed since the export stays removed', () => {
    const plan = createPlan({ holds: [buildNewerVersion(hold)] }, unchanged, { archivedPaths });

    expect(hasImportChanges(plan)).toBe(false);
  });

  test('a photo that exists nowhere is counted as missing', () => {
    expect(createPlan({}, unchanged).missingPhotoCount).toBe(1);
  });
});
