import type { RootStackParamList } from './routes';

const ROUTE_NAMES: (keyof RootStackParamList)[] = ['GoalForm', 'Import'];

/** True for a route whose input exists only in memory, which a share must therefore not remove. */
export function hasUnstoredInput(route: { name: string }): boolean {
  return ROUTE_NAMES.some(name => name === route.name);
}
