import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, type Tone} from '../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface ExplanationRowProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A title with a sentence under it. The child is its action. */
export const ExplanationRow = ({
  icon,
  tone,
  title,
  message,
  children,
}: ExplanationRowProps) => (
  <View style={styles.container}>
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {gap: spacing.gap, paddingVertical: spacing.gap},
  row: {flexDirection: 'row', gap: spacing.gap},
  text: {flex: 1},
});
