import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

export const RadioRow = ({label, isSelected, onSelect}: RadioRowProps) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    onPress={onSelect}
    style={styles.row}>
    <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{label}</AppText>
    {isSelected ? (
      <Icon name="radiobox-marked" color="primary" />
    ) : (
      <Icon name="radiobox-blank" />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
  },
});
