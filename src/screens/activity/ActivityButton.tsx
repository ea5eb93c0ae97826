import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useStyles} from '../../context/AppThemeProvider';
import {MAX_BAR_FONT_SCALE, radii, spacing, type Theme} from '../../theme';
import {useUnreadCount} from './useUnreadCount';

const MAX_BADGE_COUNT = 9;

export const ActivityButton = () => {
  const {t} = useTranslation(['activity', 'navigation']);
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const unreadCount = useUnreadCount();

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0
            ? t('buttonLabel', {count: unreadCount})
            : t('navigation:activity')
        }
        color="onBrand"
        onPress={() => navigation.navigate('Activity')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="captionStrong"
            color="onEmergency"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: 2,
      left: '50%',
      minWidth: 21,
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      borderWidth: 2,
      borderColor: colors.brand,
      borderRadius: radii.pill,
      backgroundColor: colors.emergency,
      pointerEvents: 'none',
    },
  });
