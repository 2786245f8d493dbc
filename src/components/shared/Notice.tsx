import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/apiError';
import { getErrorMessage } from '@/api/errorMessages';
import {
  Column,
  Icon,
  type IconName,
  radius,
  Row,
  sizes,
  Text,
  type Tone,
  TONES,
  Touchable,
  useTheme,
  useHasLargeText,
} from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface NoticeProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, icon, tone = 'accent', action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const hasLargeText = useHasLargeText();
  const actionButton = action && (
    <Touchable
      role="button"
      onPress={action.onPress}
      style={{
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        justifyContent: 'center',
      }}
    >
      <Text variant="labelStrong" color={tone === 'neutral' ? 'accent' : foreground}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <Row
      gap="md"
      paddingX="lg"
      style={{ borderRadius: radius.md, backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Column flex={1} paddingY="md">
        <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
          {message}
        </Text>
        {hasLargeText && actionButton}
      </Column>
      {!hasLargeText && actionButton}
    </Row>
  );
}

/** Shows and announces a mutation's `error`. Renders nothing without one. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Notice
      tone="danger"
      icon={hasErrorCode(error, 'no_connection') ? 'wifi-off' : 'alert-circle-outline'}
      message={message}
    />
  );
}
