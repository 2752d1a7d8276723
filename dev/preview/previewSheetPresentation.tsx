import type { PropsWithChildren } from 'react';

import type { SheetPresentation } from '@/ports/SheetPresentation';
import { useCloseScreen } from '@/shared/navigation/useCloseScreen';
import { radii } from '@/shared/theme/layout';
import { useTheme } from '@/shared/theme/ThemeProvider';

/** Imitates a native form sheet, which a browser would draw full-screen. */
export const previewSheetPresentation: SheetPresentation = {
  getScreenOptions: () => ({ presentation: 'transparentModal' }),
  Frame: PreviewSheetFrame,
};

function PreviewSheetFrame({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const closeSheet = useCloseScreen();

  return (
    <>
      <div className="sheet-scrim" style={{ background: colors.scrim }} onClick={closeSheet} />
      <div
        role="dialog"
        aria-label="Sheet"
        className="sheet"
        style={{
          background: colors.surface,
          borderRadius: `${radii.sheet}px ${radii.sheet}px 0 0`,
        }}
      >
        {children}
      </div>
    </>
  );
}
