import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import type {IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme';

interface PermissionNoticeProps {
  icon: IconName;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export const PermissionNotice = ({
  icon,
  message,
  actionLabel,
  onAction,
}: PermissionNoticeProps) => {
  useAnnouncement(message);
  return (
    <View style={styles.container}>
      <Notice icon={icon} tone="warning" message={message} />
      <Button label={actionLabel} variant="tonal" onPress={onAction} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingVertical: spacing.gap},
});
