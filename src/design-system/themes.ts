/** Colours that do not change with the theme: on gradients, on the gold fill and in QR codes. */
const fixedColors = {
  onGradient: '#FFFFFF',
  onGradientSecondary: 'rgba(255, 255, 255, 0.88)',
  onGradientFill: 'rgba(255, 255, 255, 0.14)',
  onGradientOutline: 'rgba(255, 255, 255, 0.5)',
  reward: '#F7C548',
  ink: '#16172E',
  paper: '#FFFFFF',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  background: '#F6F6FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEEF6',
  surfaceRaised: '#FFFFFF',
  border: '#E3E3EF',
  borderStrong: '#8B8EA8',
  text: '#16172E',
  textSecondary: '#5A5D78',
  accent: '#3B32A8',
  onAccent: '#FFFFFF',
  accentTint: '#ECEAFB',
  rewardText: '#7A5200',
  rewardTint: '#FDF1CF',
  success: '#146C43',
  successTint: '#DDF5E7',
  danger: '#B3261E',
  dangerTint: '#FDE4E2',
  highlight: '#D6336C',
  star: '#C98A00',
  mapLand: '#F3F4EC',
  mapTown: '#E2DEEE',
  mapWater: '#B9D8F3',
  mapLabel: '#4C4F6B',
  scrim: 'rgba(15, 16, 32, 0.5)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...fixedColors,
  background: '#0F1020',
  surface: '#1A1B30',
  surfaceMuted: '#24253E',
  surfaceRaised: '#3A3C5E',
  border: '#2D2F4A',
  borderStrong: '#6E7192',
  text: '#F3F3FA',
  textSecondary: '#A5A8C4',
  accent: '#A9A2FF',
  onAccent: '#12122B',
  accentTint: '#2A2860',
  rewardText: '#FFD873',
  rewardTint: '#3A2F10',
  success: '#7FDCA9',
  successTint: '#12342A',
  danger: '#FFA69E',
  dangerTint: '#43201F',
  highlight: '#FF7AA8',
  star: '#F7C548',
  mapLand: '#2F3349',
  mapTown: '#424268',
  mapWater: '#14234A',
  mapLabel: '#C6C9E0',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

interface ColorPair {
  foreground: string;
  background: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Tells people apart, in avatars and agenda columns. See `getPersonColors`. */
  personColors: [ColorPair, ...ColorPair[]];
  shadows: { card: string; raised: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  personColors: [
    { foreground: '#0A5C55', background: '#D5F3EE' },
    { foreground: '#8E1D55', background: '#FCE3EE' },
    { foreground: '#8A3409', background: '#FFE7D9' },
    { foreground: '#3B32A8', background: '#E6E3FB' },
    { foreground: '#14548F', background: '#DCECFB' },
    { foreground: '#44600F', background: '#E7F3CF' },
  ],
  shadows: {
    card: '0 4px 14px rgba(22, 23, 46, 0.05)',
    raised: '0 8px 20px rgba(59, 50, 168, 0.28)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  personColors: [
    { foreground: '#8FE3D8', background: '#123A38' },
    { foreground: '#FFB0D1', background: '#461C33' },
    { foreground: '#FFBE99', background: '#452615' },
    { foreground: '#C3BEFF', background: '#2A2860' },
    { foreground: '#A3D0FF', background: '#15314F' },
    { foreground: '#C8E68F', background: '#2A3814' },
  ],
  shadows: { card: '0 4px 14px rgba(0, 0, 0, 0.2)', raised: '0 8px 20px rgba(0, 0, 0, 0.45)' },
};

export function getPersonColors({ personColors }: Theme, colorIndex: number): ColorPair {
  return personColors[colorIndex % personColors.length] ?? personColors[0];
}

/** Text and background colours of tinted elements, by meaning. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentTint' },
  reward: { foreground: 'rewardText', background: 'rewardTint' },
  rewardSolid: { foreground: 'ink', background: 'reward' },
  success: { foreground: 'success', background: 'successTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, Record<keyof ColorPair, ColorName>>;
export type Tone = keyof typeof TONES;
