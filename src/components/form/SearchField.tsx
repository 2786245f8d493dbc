import type { ReactElement } from 'react';
import { LIMITS } from '@/api/generated';
import { Icon, spacing, Touchable } from '@/design-system';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const clearButton = (
    <Touchable
      role="button"
      aria-label="Clear search"
      hitSlop={spacing.md}
      onPress={() => onChangeText('')}
    >
      <Icon name="close-circle" size={20} color="textSecondary" />
    </Touchable>
  );
  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={LIMITS.nameLength}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={value === '' ? null : clearButton}
    />
  );
}
