import { type SamplePartner, seedPartner } from '@dev/sampleData/partner';

import { renderApp } from './renderApp';

/** Launches the app on Home, with the partner received before `options.seedDatabase` runs. */
export function renderWithPartner(
  samplePartner: SamplePartner = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  return renderApp({
    ...options,
    seedDatabase: (db) => {
      seedPartner(db, samplePartner);
      options.seedDatabase?.(db);
    },
  });
}
