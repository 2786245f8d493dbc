import type { ReactElement } from 'react';
import {
  Icon,
  type IconName,
  radius,
  Row,
  Text,
  type Tone,
  TONES,
  useTheme,
} from '@/design-system';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'accent', icon }: PillProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row
      gap="xs"
      paddingX="md"
      paddingY="xs"
      style={{ borderRadius: radius.full, backgroundColor: colors[background], flexShrink: 1 }}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Row>
  );
}
