/** From this temperature, the planner prefers cooler hours and Network Detail shows a warning. */
export const HOT_TEMP_C = 35;
