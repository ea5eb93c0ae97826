import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';

interface ListHeadingProps extends PropsWithChildren {
  title: string;
}

/** A heading between cards on a brand-colored screen. The child is an action on its right. */
export const ListHeading = ({title, children}: ListHeadingProps) => (
  <View style={styles.row}>
    <AppText role="heading" variant="heading" color="onBrand">
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
