export * from './categories';
export * from './Icon';
export * from './layout';
export * from './Text';
export * from './themes';
export * from './tokens';
export * from './Touchable';
export * from './useTheme';
