import {StyleSheet, View} from 'react-native';

import {spacing, type Tone} from '../theme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface StatusMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** An empty, error or success state: an icon, a title, one sentence and the next action. */
export const StatusMessage = ({
  icon,
  tone,
  title,
  message,
  action,
}: StatusMessageProps) => (
  <View style={styles.container}>
    <View style={styles.icon}>
      <IconTile icon={icon} tone={tone} isLarge />
    </View>
    <AppText role="heading" variant="title" isCentered>
      {title}
    </AppText>
    {message ? (
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    ) : null}
    {action && <Button {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {gap: spacing.sm, padding: spacing.sm},
  icon: {alignSelf: 'center', marginVertical: spacing.sm},
  action: {marginTop: spacing.sm},
});
