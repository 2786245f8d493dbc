import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListItem } from '@/components/shared/ListItem';
import { useTheme } from '@/design-system';

interface SwitchItemProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchItem({
  value,
  isDisabled,
  onChange,
  ...itemProps
}: SwitchItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListItem
      {...itemProps}
      trailing={
        <Switch
          aria-label={itemProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.borderStrong }}
          thumbColor={colors.paper}
        />
      }
    />
  );
}
