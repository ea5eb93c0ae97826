import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Logo} from '../../components/Logo';
import {useStyles} from '../../context/AppThemeProvider';
import type {Theme} from '../../theme';

export const PrivacyCover = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={t('appName')}
      style={[StyleSheet.absoluteFill, styles.cover]}>
      <Logo size={96} />
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    cover: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.brand,
    },
  });
