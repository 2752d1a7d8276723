import { settingsSchema } from '../../src/config/settings.js';

/** Empty values count as unset, and take precedence over the developer's shell and `.env` file. */
export const EMPTY_SETTINGS = Object.fromEntries(
  Object.keys(settingsSchema.shape).map((name) => [name, '']),
);
