import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AppData } from '../../domain/appData';
import type { Goal } from '../../domain/goal/goal';
import type { Hold } from '../../domain/hold/hold';
import { findById } from '../../domain/records';
import { getTier, type Tier } from '../../domain/tier/tierRules';
import type { Services } from '../../services/services';
import type { AppState } from '../../store/appState';
import type { Actions, AppStore } from '../../store/appStore';
import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}

export function useActions(): Actions {
  return useAppStore().actions;
}

export function useServices(): Services {
  return useAppStore().services;
}

/**
 * Re-renders when the selection is no longer shallowly equal. `select` runs on every change of the
 * state, so derive anything expensive from the selection in `useMemo`.
 */
export function useAppState<Selection>(select: (state: AppState) => Selection): Selection {
  return useStore(useAppStore().state, useShallow(select));
}

export function useAppData<Selection>(select: (data: AppData) => Selection): Selection {
  return useAppState(state => select(state.data));
}

export function useTier(): Tier {
  return useAppData(data => getTier(data.settings));
}

export function useHold(holdId: string | null): Hold | null {
  return useAppData(data => findById(data.holds, holdId));
}

export function useGoal(goalId: string | null): Goal | null {
  return useAppData(data => findById(data.goals, goalId));
}
