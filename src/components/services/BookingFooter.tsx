import type { ReactElement } from 'react';
import { LIMITS, type Service } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { SplitRow } from '@/components/shared/SplitRow';
import { Column, MAX_PINNED_FONT_SCALE, Text } from '@/design-system';
import { formatMinutes } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { sumServices } from '@/utils/serviceTotals';
import { formatCount, joinDetails } from '@/utils/text';
import type { ServiceSelection } from './useServiceSelection';

function summarizeServices(services: Service[]): { title: string; subtitle: string } {
  if (services.length === 0) return { title: 'Pick a service', subtitle: 'Then choose a time' };
  const { totalCents, totalMinutes } = sumServices(services);
  return {
    title: formatCents(totalCents),
    subtitle: joinDetails(formatCount(services.length, 'service'), formatMinutes(totalMinutes)),
  };
}

interface BookingFooterProps {
  selection: ServiceSelection;
  actionLabel?: string;
  onBook: () => void;
  isDisabled?: boolean;
}

export function BookingFooter({
  selection,
  actionLabel = 'Book',
  onBook,
  isDisabled,
}: BookingFooterProps): ReactElement {
  const { title, subtitle } = summarizeServices(selection.selectedServices);
  return (
    <>
      {selection.isAtLimit && (
        <Notice
          icon="information-outline"
          message={`One booking holds up to ${LIMITS.servicesPerBooking} services.`}
        />
      )}
      <SplitRow
        widthRatio={1.2}
        leading={
          <Column accessible aria-live="polite">
            <Text variant="heading" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} isTabular>
              {title}
            </Text>
            <Text
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {subtitle}
            </Text>
          </Column>
        }
        trailing={<Button label={actionLabel} isDisabled={isDisabled} onPress={onBook} />}
      />
    </>
  );
}
