import { QueryClientProvider } from '@tanstack/react-query';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { type Database, openDatabase } from '@/db/database';
import type { Adapters } from '@/ports/Adapters';
import { createQueryClient } from '@/shared/data/queryClient';
import { DatabaseContext } from '@/shared/data/useDatabase';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { textFonts } from '@/shared/theme/typography';
import { iconFonts } from '@/shared/ui/Icon';

// The splash screen stays until `Navigation` or `ErrorScreen` has content to show.
void SplashScreen.preventAutoHideAsync();

/** Renders `children` once the fonts are loaded and the database is open and migrated. */
export function StartupGate({ children }: PropsWithChildren) {
  const { openSqlExecutor } = useAdapters();
  const { showBoundary } = useErrorBoundary();
  const [queryClient] = useState(createQueryClient);
  const [db, setDb] = useState<Database | null>(null);

  useEffect(() => {
    loadResources(openSqlExecutor).then(setDb, showBoundary);
  }, [openSqlExecutor, showBoundary]);

  if (!db) return null;
  return (
    <DatabaseContext value={db}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

async function loadResources(openSqlExecutor: Adapters['openSqlExecutor']): Promise<Database> {
  const fontsPromise = Font.loadAsync({ ...textFonts, ...iconFonts });
  try {
    return await openDatabase(await openSqlExecutor());
  } finally {
    // The error screen needs the fonts too.
    await fontsPromise;
  }
}
