import Svg, {Path} from 'react-native-svg';

import {useAppTheme} from '../context/AppThemeProvider';

interface LogoProps {
  size: number;
}

export const Logo = ({size}: LogoProps) => {
  const {colors} = useAppTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill={colors.onBrand}>
      <Path d="M32 2C40 20 40 42 32 62 24 42 24 20 32 2Z" />
      <Path opacity={0.72} d="M3 22C19 28 28 42 28 62 13 55 5 41 3 22Z" />
      <Path opacity={0.72} d="M61 22C45 28 36 42 36 62 51 55 59 41 61 22Z" />
    </Svg>
  );
};
