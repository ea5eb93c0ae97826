import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface InlineErrorProps {
  message: string | undefined;
  /** Centers the message, without its icon, for use under a larger one. */
  isCentered?: boolean;
}

export const InlineError = ({
  message,
  isCentered = false,
}: InlineErrorProps) => {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      {!isCentered && (
        <Icon name="alert-circle-outline" color="error" size={18} />
      )}
      <AppText variant="label" color="error" isCentered={isCentered}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
