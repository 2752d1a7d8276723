/** Selects a contiguous range of an ordered query's rows. */
export interface Page {
  limit: number;
  offset: number;
}
