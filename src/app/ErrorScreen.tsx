import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/shared/ui/Button';
import { IllustratedMessage } from '@/shared/ui/IllustratedMessage';
import { Screen } from '@/shared/ui/Screen';

/** Shown after a startup or render error. Retrying repeats startup and never resets the data. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen footer={<Button label="Try again" onPress={resetErrorBoundary} />}>
      <IllustratedMessage
        illustration="error"
        title="Waddle tripped"
        message="Nothing was deleted. If this keeps happening, free up some space on your phone."
      />
    </Screen>
  );
}
