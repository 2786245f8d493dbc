import type { TextStyle } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 18,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  section: 40,
} as const;
export type Spacing = keyof typeof spacing;

export const radius = { sm: 10, md: 14, lg: 18, xl: 22, xxl: 28, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, field: 52 } as const;

export const fontAssets = {
  'PlusJakartaSans-Medium': require('../../assets/fonts/PlusJakartaSans-Medium.ttf'),
  'PlusJakartaSans-SemiBold': require('../../assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  'PlusJakartaSans-Bold': require('../../assets/fonts/PlusJakartaSans-Bold.ttf'),
  'PlusJakartaSans-ExtraBold': require('../../assets/fonts/PlusJakartaSans-ExtraBold.ttf'),
};

export const typography = {
  amount: {
    fontFamily: 'PlusJakartaSans-ExtraBold',
    fontSize: 52,
    lineHeight: 64,
    letterSpacing: -1.5,
  },
  display: {
    fontFamily: 'PlusJakartaSans-ExtraBold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: 'PlusJakartaSans-ExtraBold',
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: 'PlusJakartaSans-ExtraBold',
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  button: { fontFamily: 'PlusJakartaSans-Bold', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: 'PlusJakartaSans-Bold', fontSize: 15, lineHeight: 22 },
  body: { fontFamily: 'PlusJakartaSans-Medium', fontSize: 15, lineHeight: 22 },
  labelStrong: { fontFamily: 'PlusJakartaSans-Bold', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'PlusJakartaSans-Medium', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'PlusJakartaSans-Bold', fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: 'PlusJakartaSans-SemiBold', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
