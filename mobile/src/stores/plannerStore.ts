import type { LocalTime, Network, Radius } from '@treadcast/common';
import { create } from 'zustand';

export interface PlannerSelection {
  /** Null until one is selected: the date of `carriedTime` applies, else today. */
  date: string | null;
  /** Null until one is selected: the default radius applies. */
  radius: Radius | null;
  /** Set from a chart, together with its network, which becomes the planner's center. */
  carriedTime: LocalTime | null;
  carriedNetwork: Network | null;
}

export const usePlannerStore = create<PlannerSelection>(() => ({
  date: null,
  radius: null,
  carriedTime: null,
  carriedNetwork: null,
}));

export function updatePlannerSelection(changes: Partial<PlannerSelection>): void {
  usePlannerStore.setState(changes);
}
