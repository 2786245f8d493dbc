import type { ReactElement } from 'react';
import { Column, Icon, type IconName, Text, Touchable } from '@/design-system';
import { Field, type FieldProps, useFieldStyles } from './Field';

interface PickerFieldProps extends FieldProps {
  label: string;
  value?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens a sheet or the system's picker. */
export function PickerField({
  value,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        role="button"
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[fieldStyles.box, fieldProps.errorMessage !== undefined && fieldStyles.invalidBox]}
      >
        <Column flex={1} paddingY="sm">
          <Text color={value === undefined ? 'textSecondary' : 'text'} numberOfLines={2}>
            {value ?? placeholder}
          </Text>
        </Column>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
    </Field>
  );
}
