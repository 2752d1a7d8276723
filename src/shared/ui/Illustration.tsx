import archive from '@assets/art/illustrations/archive.svg';
import dailySchedule from '@assets/art/illustrations/daily-schedule.svg';
import error from '@assets/art/illustrations/error.svg';
import firstStep from '@assets/art/illustrations/first-step.svg';
import habits from '@assets/art/illustrations/habits.svg';
import reflection from '@assets/art/illustrations/reflection.svg';
import reminders from '@assets/art/illustrations/reminders.svg';
import split from '@assets/art/illustrations/split.svg';
import tasks from '@assets/art/illustrations/tasks.svg';

import { Artwork } from './Artwork';

const SOURCES = {
  archive,
  dailySchedule,
  error,
  firstStep,
  habits,
  reflection,
  reminders,
  split,
  tasks,
};
const ASPECT_RATIO = 200 / 160;

export type IllustrationName = keyof typeof SOURCES;

export function Illustration({ name, height }: { name: IllustrationName; height: number }) {
  return (
    <Artwork
      source={SOURCES[name]}
      style={{ width: height * ASPECT_RATIO, height, alignSelf: 'center' }}
    />
  );
}
