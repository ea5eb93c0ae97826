import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../context/AppThemeProvider';
import {radii, spacing, type Tone, tones} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface NoticeProps {
  message: string;
  icon: IconName;
  tone: Tone;
}

export const Notice = ({message, icon, tone}: NoticeProps) => {
  const {colors} = useAppTheme();
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon name={icon} color={foreground} size={18} />
      <AppText variant="labelStrong" color={foreground}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
