/** Inflects a regular English noun for `count`. */
export function pluralizeNoun(count: number, singularNoun: string): string {
  return count === 1 ? singularNoun : `${singularNoun}s`;
}

/** "1 step", "4 steps" */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${pluralizeNoun(count, singularNoun)}`;
}

/** "45 min" up to two hours, then "2 h 15 min". */
export function formatMinutes(minutes: number): string {
  if (minutes <= 120) return `${minutes} min`;
  const hoursText = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hoursText : `${hoursText} ${minutes % 60} min`;
}
