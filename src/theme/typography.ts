import type {TextStyle} from 'react-native';

export const fontFamilies = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

export const typography = {
  figure: {fontFamily: fontFamilies.bold, fontSize: 44, lineHeight: 52},
  display: {fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36},
  title: {fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28},
  heading: {fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24},
  body: {fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23},
  bodyStrong: {fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20},
  labelStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 14,
    lineHeight: 20,
  },
  caption: {fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 17},
  captionStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 17,
  },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
