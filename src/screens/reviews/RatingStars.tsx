import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Icon, type IconName} from '../../components/Icon';
import {RATINGS} from './ratings';

interface RatingStarsProps {
  rating: number;
  label: string;
}

/** At a font scale of 1. The stars state the rating, so they grow with the text. */
const STAR_SIZE = 18;
const MAX_STAR_SIZE = 32;

const getStarIcon = (position: number, rating: number): IconName => {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (nearestHalf >= position) {
    return 'star';
  }
  return nearestHalf > position - 1 ? 'star-half-full' : 'star-outline';
};

export const RatingStars = ({rating, label}: RatingStarsProps) => {
  const {fontScale} = useWindowDimensions();
  return (
    <View role="img" aria-label={label} style={styles.row}>
      {RATINGS.map(position => (
        <Icon
          key={position}
          name={getStarIcon(position, rating)}
          color="rating"
          size={Math.min(STAR_SIZE * fontScale, MAX_STAR_SIZE)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
