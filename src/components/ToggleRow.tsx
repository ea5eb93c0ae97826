import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {RowIcon} from './RowIcon';
import {Toggle} from './Toggle';

interface ToggleRowProps {
  icon: IconName;
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const ToggleRow = ({
  icon,
  title,
  description,
  isOn,
  onChange,
}: ToggleRowProps) => (
  <Toggle
    label={description ? `${title}. ${description}` : title}
    isOn={isOn}
    onChange={onChange}>
    <RowIcon icon={icon} />
    <View style={styles.text}>
      <AppText variant="bodyStrong">{title}</AppText>
      {description ? (
        <AppText variant="label" color="textSecondary">
          {description}
        </AppText>
      ) : null}
    </View>
  </Toggle>
);

const styles = StyleSheet.create({
  text: {flex: 1, paddingVertical: spacing.gutter},
});
