/** Inflects a regular English noun for `count`. */
export function pluralizeNoun(count: number, singularNoun: string): string {
  return count === 1 ? singularNoun : `${singularNoun}s`;
}

/** "1 step", "4 steps" */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${pluralizeNoun(count, singularNoun)}`;
}

/** "45 min" */
export function formatMinutes(minutes: number): string {
  return `${minutes} min`;
}
