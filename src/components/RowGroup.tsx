import {Children, isValidElement, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/AppThemeProvider';
import {spacing, type Theme} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';

interface RowGroupProps extends PropsWithChildren {
  title?: string;
}

/** A card of rows with dividers between them. */
export const RowGroup = ({title, children}: RowGroupProps) => {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title ? (
        <AppText
          role="heading"
          variant="overline"
          color="textSecondary"
          style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    title: {
      marginHorizontal: spacing.xs,
      marginTop: spacing.xs,
      marginBottom: spacing.sm,
    },
    card: {paddingVertical: spacing.xs},
    divided: {borderTopWidth: 1, borderTopColor: colors.border},
  });
