import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { hasErrorCode } from '@/api/apiError';
import { getErrorMessage } from '@/api/errorMessages';
import { goBack } from '@/components/navigation/goBack';
import { Column, type IconName, Text, type Tone } from '@/design-system';
import { Button, type ButtonProps } from './Button';
import { TintedIcon } from './TintedIcon';

/** Below this window height, the spacing tightens so that the action stays in view. */
const COMPACT_LAYOUT_HEIGHT = 640;

interface MessageViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** The empty, permission and error states: an icon, a sentence and the next action. */
export function MessageView({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: MessageViewProps): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_LAYOUT_HEIGHT;
  return (
    <Column
      align="center"
      justify="center"
      gap={isCompact ? 'md' : 'xl'}
      paddingX="lg"
      paddingY={isCompact ? 'md' : 'section'}
      style={styles.container}
    >
      <TintedIcon name={icon} tone={tone} size="large" />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
      {children}
    </Column>
  );
}

/** Offers a retry, or the way back after a refusal that a retry cannot change. */
export function ErrorView({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const action: ButtonProps = {
    label: 'Try again',
    variant: 'tinted',
    onPress: onRetry,
  };
  if (hasErrorCode(error, 'not_found', 'permission_denied')) {
    const isMissing = error.code === 'not_found';
    return (
      <MessageView
        icon={isMissing ? 'link-variant-off' : 'lock-outline'}
        title={isMissing ? 'Nothing here' : 'No access'}
        tone="neutral"
        message={getErrorMessage(error)}
        action={{ label: 'Go back', variant: 'tinted', onPress: goBack }}
      />
    );
  }
  if (hasErrorCode(error, 'no_connection')) {
    return (
      <MessageView
        icon="wifi-off"
        tone="neutral"
        title={getErrorMessage(error)}
        message="Check your Wi-Fi or mobile data."
        action={action}
      />
    );
  }
  return (
    <MessageView
      icon="alert-circle-outline"
      tone="danger"
      title="We couldn't load this"
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  text: { maxWidth: 320 },
  action: { minWidth: 180 },
});
