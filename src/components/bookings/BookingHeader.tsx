import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Booking } from '@/api/generated';
import { GradientFill } from '@/components/shared/GradientFill';
import {
  CATEGORY_STYLES,
  Column,
  Icon,
  MAX_PINNED_FONT_SCALE,
  radius,
  Row,
  Text,
  useHasLargeText,
  useTheme,
} from '@/design-system';
import { formatMinutes, formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { BookingStatusPill } from './BookingStatusPill';
import { formatBookingDay } from './bookingText';

export const BOOKING_HEADER_HEIGHT = 160;

/** The day and time on the category's gradient, or struck out on grey once cancelled. */
export function BookingHeader({ booking }: { booking: Booking }): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { icon, gradient } = CATEGORY_STYLES[booking.business.category];
  const isCancelled = booking.status === 'cancelled';
  const color = isCancelled ? 'textSecondary' : 'onGradient';
  const timeRange = `${formatTime(booking.start)} – ${formatTime(booking.end)}`;
  const duration = formatMinutes(booking.totalMinutes);

  return (
    <Column
      padding="xl"
      gap="lg"
      justify="space-between"
      style={[styles.header, { backgroundColor: colors.border }]}
    >
      {!isCancelled && <GradientFill gradient={gradient} />}
      <Row gap="md" justify="space-between">
        <Row
          style={[
            styles.pillOutline,
            { borderColor: isCancelled ? colors.transparent : colors.onGradientSecondary },
          ]}
        >
          <BookingStatusPill
            status={booking.status}
            isPaid={booking.details?.charge?.status === 'paid'}
          />
        </Row>
        <Icon name={icon} size={30} color={color} />
      </Row>
      <Column gap="xs">
        <Text
          role="heading"
          variant="display"
          color={color}
          style={isCancelled && styles.cancelled}
        >
          {formatBookingDay(booking)}
        </Text>
        <Text variant="button" color={color} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {hasLargeText ? `${timeRange}\n${duration}` : joinDetails(timeRange, duration)}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: BOOKING_HEADER_HEIGHT, borderRadius: radius.xl, overflow: 'hidden' },
  // In the dark theme, a pill's fill is as dark as the gradient.
  pillOutline: { flexShrink: 1, borderWidth: 1, borderRadius: radius.full },
  cancelled: { textDecorationLine: 'line-through' },
});
