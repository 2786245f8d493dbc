import type { ReactElement, ReactNode } from 'react';
import { ListItem } from '@/components/shared/ListItem';
import { Toggle } from './Toggle';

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
  return (
    <ListItem
      {...itemProps}
      trailing={
        <Toggle label={itemProps.title} value={value} isDisabled={isDisabled} onChange={onChange} />
      }
    />
  );
}
