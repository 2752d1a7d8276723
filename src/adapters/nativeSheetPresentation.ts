import { Fragment } from 'react';

import type { SheetPresentation } from '@/ports/SheetPresentation';
import { radii } from '@/shared/theme/layout';

export const nativeSheetPresentation: SheetPresentation = {
  getScreenOptions: (backgroundColor) => ({
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: radii.sheet,
    contentStyle: { backgroundColor },
  }),
  Frame: Fragment,
};
