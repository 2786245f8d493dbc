import type { ReactElement, ReactNode } from 'react';
import type { Charge, ChargeDetails } from '@/api/generated';
import { ChargeBreakdown } from '@/components/loyalty/ChargeBreakdown';
import { Screen } from '@/components/navigation/Screen';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Column, type IconName, Text, type Tone } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface ChargeViewProps {
  charge: Charge;
  details: ChargeDetails;
}

interface ChargeResultLayoutProps {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
  charge: Charge;
  footer: ReactNode;
  /** Shown between the message and the charge's amounts. */
  children?: ReactNode;
}

/** The screen of a charge that is no longer pending. */
export function ChargeResultLayout({
  title,
  message,
  icon,
  tone,
  charge,
  footer,
  children,
}: ChargeResultLayoutProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen leadingButton="close" footer={footer}>
      <Column align="center" justify="center" gap="lg" style={{ flexGrow: 1 }}>
        <TintedIcon name={icon} tone={tone} size="large" />
        <Column gap="xs" paddingX="sm">
          <Text role="heading" variant="display" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {children}
      <ChargeBreakdown charge={charge} staffName={charge.details?.staffName} />
    </Screen>
  );
}
