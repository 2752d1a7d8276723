import type { ReactNode } from 'react';

import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';

export function RemindersOffNote({ advice, trailing }: { advice: string; trailing?: ReactNode }) {
  return (
    <ListRow
      leading={<Icon name="bell-off" color="accent" />}
      title="Reminders are off"
      subtitle={advice}
      trailing={trailing}
    />
  );
}
