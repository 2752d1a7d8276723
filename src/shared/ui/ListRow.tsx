import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/shared/theme/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextColumn } from './TextColumn';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Custom content before the title, instead of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the whole row a button, in which case `trailing` must not contain a control. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} /> : leading}
      <TextColumn>
        <Text variant="bodyMedium" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </TextColumn>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    alignContent: 'center',
    gap: 12,
    minHeight: sizes.row,
    paddingVertical: 10,
  },
});
