import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '@/design-system';

interface ToggleProps {
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The system's switch in the theme's colours. `label` is for screen readers. */
export function Toggle({ label, value, isDisabled, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web reads `activeThumbColor` while the switch is on.
  const thumbColors = { thumbColor: colors.paper, activeThumbColor: colors.paper };
  return (
    <Switch
      accessible
      accessibilityState={{ checked: value }}
      aria-label={label}
      value={value}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ true: colors.accent, false: colors.borderStrong }}
      {...thumbColors}
    />
  );
}
