import type { ReactElement } from 'react';
import { Column, Icon, type IconName, radius, type Tone, TONES, useTheme } from '@/design-system';

const SIZES = {
  medium: { box: 40, icon: 21, borderRadius: radius.md },
  large: { box: 88, icon: 42, borderRadius: radius.full },
};

interface TintedIconProps {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function TintedIcon({
  name,
  tone = 'accent',
  size = 'medium',
}: TintedIconProps): ReactElement {
  const { colors } = useTheme();
  const { box, icon, borderRadius } = SIZES[size];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: box,
        height: box,
        borderRadius,
        backgroundColor: colors[TONES[tone].background],
      }}
    >
      <Icon name={name} size={icon} color={TONES[tone].foreground} />
    </Column>
  );
}
