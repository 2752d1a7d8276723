import { View } from 'react-native';

import { radii, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Button } from '@/shared/ui/Button';
import { DividedList } from '@/shared/ui/DividedList';
import { Sheet } from '@/shared/ui/Sheet';
import { SheetTitle } from '@/shared/ui/SheetTitle';
import { Spinner } from '@/shared/ui/Spinner';

const SKELETON_WIDTHS = ['62%', '78%', '54%', '70%'] as const;

export function SplitLoading({ onCancel }: { onCancel: () => void }) {
  const styles = useStyles();
  return (
    <Sheet>
      <SheetTitle
        leading={<Spinner label="Splitting the task" />}
        title="Finding small steps…"
        message="Only the task’s title is sent."
      />
      <DividedList>
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.skeleton, styles.badge]} />
            <View style={[styles.skeleton, styles.line, { width }]} />
          </View>
        ))}
      </DividedList>
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, height: sizes.row },
  skeleton: { borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  badge: { width: 28, height: 28 },
  line: { height: 14 },
}));
