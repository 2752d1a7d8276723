import { SPLITTER_MODES } from '@dev/fakes/FakeTaskSplitter';
import { DATASET_NAMES } from '@dev/sampleData/datasets';

const params = new URLSearchParams(location.search);

function readChoice<T extends string>(name: string, choices: readonly T[]): T | undefined {
  const value = params.get(name);
  const choice = choices.find((candidate) => candidate === value);
  if (value !== null && !choice) {
    throw new Error(`URL parameter ${name} is "${value}"; expected one of ${choices.join(', ')}`);
  }
  return choice;
}

/** The preview's URL parameters, which docs/development.md describes. */
export const previewOptions = {
  datasetName: readChoice('data', DATASET_NAMES),
  splitterMode: readChoice('splitter', SPLITTER_MODES),
  notificationPermission: readChoice('permission', ['granted', 'denied', 'blocked']),
  databaseMode: readChoice('database', ['fail-open', 'fail-write', 'no-save']),
  fontScale: Number(params.get('fontScale') ?? 1),
  apiUrl: params.get('api') ?? `http://${location.hostname}:3000`,
};
