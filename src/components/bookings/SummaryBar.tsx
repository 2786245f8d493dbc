import type { ReactElement } from 'react';
import type { Service } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/shared/Button';
import { SplitRow } from '@/components/shared/SplitRow';
import { Column, MAX_PINNED_FONT_SCALE, Text } from '@/design-system';
import { formatMinutes } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { sumServices } from '@/utils/serviceTotals';
import { joinDetails } from '@/utils/text';

function formatTotals(services: Service[]): string {
  const { totalCents, totalMinutes } = sumServices(services);
  return joinDetails(formatMinutes(totalMinutes), formatCents(totalCents));
}

interface SummaryBarProps {
  title: string;
  services: Service[];
  action: ButtonProps;
}

export function SummaryBar({ title, services, action }: SummaryBarProps): ReactElement {
  return (
    <SplitRow
      widthRatio={1.5}
      leading={
        <Column accessible aria-live="polite">
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {title}
          </Text>
          {services.length > 0 && (
            <Text
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {formatTotals(services)}
            </Text>
          )}
        </Column>
      }
      trailing={<Button {...action} />}
    />
  );
}
