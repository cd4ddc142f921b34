import type { Goal } from '@kvist/contract/goals';
import { compact, orderBy, uniq } from 'es-toolkit/array';

const RECENT_GOAL_COUNT = 5;
const LIST_MARKER = /^\s*([•·▪]|[-–*](?=\s|$)|\d+[.)](?=\s))/;

/** Splits pasted text into goal labels, without list markers, empty lines and repeats. */
export function parseGoalLines(text: string): string[] {
  return uniq(compact(text.split(/[\r\n]+/).map(line => line.replace(LIST_MARKER, '').trim())));
}

/** Matches every word of `searchText` against both languages, the area and the section. */
export function searchGoals(goals: Goal[], searchText: string): Goal[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return goals.filter(({ section, area, areaEn, label, labelEn }) => {
    const text = [section, area, areaEn, label, labelEn].join(' ').toLowerCase();
    return words.every(word => text.includes(word));
  });
}

export function listRecentGoals(goals: Goal[]): Goal[] {
  const usedGoals = goals.filter(goal => goal.lastUsedAt);
  return orderBy(usedGoals, ['lastUsedAt'], ['desc']).slice(0, RECENT_GOAL_COUNT);
}
