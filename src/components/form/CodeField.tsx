import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { LIMITS } from '@/api/generated';
import { radius, Row, Text } from '@/design-system';
import { Field, useFieldStyles } from './Field';

interface CodeFormat {
  length: number;
  label: string;
  /** Finds the code in a pasted message. */
  embeddedCode: RegExp;
  inputProps: TextInputProps;
}

const CODE_FORMATS = {
  invite: {
    length: LIMITS.inviteCodeLength,
    label: 'Invite code',
    embeddedCode: /\b[A-Z2-9]{4}[ -]?[A-Z2-9]{4}\b/,
    inputProps: {
      autoCapitalize: 'characters',
      autoComplete: 'off',
      keyboardType: 'ascii-capable',
    },
  },
  oneTime: {
    length: LIMITS.oneTimeCodeLength,
    label: 'One-time code',
    embeddedCode: /\b\d{6}\b/,
    inputProps: { autoComplete: 'one-time-code', keyboardType: 'number-pad' },
  },
} satisfies Record<string, CodeFormat>;

interface CodeFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  format: keyof typeof CODE_FORMATS;
  value: string;
  errorMessage?: string;
  onChange: (code: string) => void;
}

/** One box per character, over a single invisible input, so that pasting and autofill work. */
export function CodeField({
  format,
  value,
  errorMessage,
  onChange,
  ...props
}: CodeFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { length, label, embeddedCode, inputProps }: CodeFormat = CODE_FORMATS[format];
  const focusedIndex = isFocused ? Math.min(value.length, length - 1) : undefined;

  function handleChangeText(text: string): void {
    const code = embeddedCode.exec(text)?.[0] ?? text;
    onChange(
      code
        .toUpperCase()
        .replace(/[^A-Z\d]/g, '')
        .slice(0, length),
    );
  }

  return (
    <Field errorMessage={errorMessage}>
      <View>
        <Row gap="xs" aria-hidden>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                index === focusedIndex && fieldStyles.focusedBox,
                errorMessage !== undefined && fieldStyles.invalidBox,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.1}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCorrect={false}
          caretHidden
          returnKeyType="go"
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
          {...props}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 56,
    justifyContent: 'center',
    paddingHorizontal: 0,
    borderRadius: radius.sm,
  },
  // iOS sends no touches to a view with less opacity.
  input: { opacity: 0.02, color: 'transparent' },
});
