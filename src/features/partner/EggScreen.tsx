import { useState } from 'react';

import { playLightHaptic } from '@/shared/haptics';

import { NamingScreen } from './NamingScreen';
import { PortraitScreen } from './PortraitScreen';

/** The Raise tab until the partner exists: offers the egg, then asks for its name. */
export function EggScreen() {
  const [isNaming, setIsNaming] = useState(false);
  if (isNaming) return <NamingScreen />;

  return (
    <PortraitScreen
      stage="egg"
      title="Someone left you&nbsp;an&nbsp;egg"
      message={'It grows with every step, task and habit.\nIt never minds a day off.'}
      buttonLabel="Receive the egg"
      onPress={() => {
        playLightHaptic();
        setIsNaming(true);
      }}
    />
  );
}
