import {Image, StyleSheet, View} from 'react-native';

import {useStyles} from '../context/AppThemeProvider';
import {radii, type Theme} from '../theme';
import {getInitials} from '../utils/names';
import {AppText} from './AppText';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size: number;
}

/** The photo covers the initials, so they show while it loads and when it cannot be loaded. */
export const Avatar = ({name, photoUrl, size}: AvatarProps) => {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size}]}>
      <AppText
        variant="heading"
        color="onPrimaryContainer"
        allowFontScaling={false}
        style={{fontSize: size / 3, lineHeight: size / 2}}>
        {getInitials(name)}
      </AppText>
      {photoUrl ? (
        <Image source={{uri: photoUrl}} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
  });
