import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '../../components/Icon';
import {RATINGS} from './ratings';

interface RatingStarsProps {
  rating: number;
  label: string;
}

const getStarIcon = (position: number, rating: number): IconName => {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (nearestHalf >= position) {
    return 'star';
  }
  return nearestHalf > position - 1 ? 'star-half-full' : 'star-outline';
};

export const RatingStars = ({rating, label}: RatingStarsProps) => (
  <View role="img" aria-label={label} style={styles.row}>
    {RATINGS.map(position => (
      <Icon
        key={position}
        name={getStarIcon(position, rating)}
        color="rating"
        size={18}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
