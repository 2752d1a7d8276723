const MAX_SHORT_TITLE_LENGTH = 40;

/** A long title gets a smaller font, so that it leaves space for the next step. */
export function isLongTitle(title: string): boolean {
  return title.length > MAX_SHORT_TITLE_LENGTH;
}
