import type { ReactElement, ReactNode } from 'react';
import { Column, createStyles, radius, sizes, spacing, Text } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface FieldProps {
  label?: string;
  hint?: string;
  errorMessage?: string;
}

/** Puts a label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children?: ReactNode }): ReactElement {
  const footnote = errorMessage ?? hint;
  useAnnouncement(errorMessage);
  return (
    <Column gap="sm">
      {label ? <Text variant="labelStrong">{label}</Text> : null}
      {children}
      {footnote ? (
        <Text variant="label" color={errorMessage ? 'danger' : 'textSecondary'}>
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
}));
