import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {RowIcon} from './RowIcon';
import {Touchable} from './Touchable';

interface MenuRowProps {
  icon: IconName;
  title: string;
  value?: string;
  role?: 'button' | 'link';
  isDestructive?: boolean;
  onPress: () => void;
}

export const MenuRow = ({
  icon,
  title,
  value,
  role = 'button',
  isDestructive = false,
  onPress,
}: MenuRowProps) => (
  <Touchable role={role} onPress={onPress} style={styles.row}>
    <RowIcon icon={icon} tone={isDestructive ? 'error' : 'primary'} />
    <View style={styles.text}>
      <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
        {title}
      </AppText>
      {value ? (
        <AppText variant="label" color="textSecondary">
          {value}
        </AppText>
      ) : null}
    </View>
    <Icon name="chevron-right" />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
