import { useState } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/format/counts';
import { radii, shadows } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Text } from '@/shared/ui/Text';

import { CoinGain } from './CoinGain';
import { CoinIcon } from './CoinIcon';
import { useCoinBalance } from './queries';

export function CoinBalance() {
  const styles = useStyles();
  const { coins } = useCoinBalance();
  const [lastChange, setLastChange] = useState({ coins, difference: 0 });
  if (coins !== lastChange.coins) setLastChange({ coins, difference: coins - lastChange.coins });

  return (
    <View accessible role="img" aria-label={formatCount(coins, 'coin')} style={styles.pill}>
      <CoinIcon />
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {coins}
      </Text>
      {lastChange.difference > 0 && <CoinGain key={coins} amount={lastChange.difference} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 36,
    paddingStart: 7,
    paddingEnd: 13,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
}));
