import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface InlineErrorProps {
  message: string | undefined;
}

export const InlineError = ({message}: InlineErrorProps) => {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" color="error" size={18} />
      <AppText variant="label" color="error">
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
