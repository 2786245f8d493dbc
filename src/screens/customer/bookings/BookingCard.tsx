import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Booking } from '@/api/generated';
import { BookingStatusPill, getBookingStatusStyle } from '@/components/bookings/BookingStatusPill';
import { describeServices, formatBookingDay } from '@/components/bookings/bookingText';
import { Button } from '@/components/shared/Button';
import { GradientFill } from '@/components/shared/GradientFill';
import { Divider, Panel } from '@/components/shared/Panel';
import { Skeleton } from '@/components/shared/Skeleton';
import {
  CATEGORY_STYLES,
  Column,
  createStyles,
  radius,
  Row,
  Text,
  Touchable,
  useHasLargeText,
} from '@/design-system';
import { getBookAgainLink } from '@/utils/bookAgainLink';
import { formatTime, toWallClock } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const TILE_SIZE = { width: 58, height: 66 };

interface BookingCardProps {
  booking: Booking;
  isPast: boolean;
}

function DateTile({ booking, isPast }: BookingCardProps): ReactElement {
  const styles = useStyles();
  const day = toWallClock(booking.start);
  return (
    <Column align="center" justify="center" style={styles.tile}>
      {!isPast && <GradientFill gradient={CATEGORY_STYLES[booking.business.category].gradient} />}
      <Text
        variant="captionStrong"
        color={isPast ? 'textSecondary' : 'onGradient'}
        maxFontSizeMultiplier={1.2}
      >
        {day.format('MMM').toUpperCase()}
      </Text>
      <Text variant="title" color={isPast ? 'text' : 'onGradient'} maxFontSizeMultiplier={1.2}>
        {day.format('D')}
      </Text>
    </Column>
  );
}

export function BookingCard({ booking, isPast }: BookingCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const { business, status } = booking;
  const startText = joinDetails(formatBookingDay(booking), formatTime(booking.start));
  const servicesText = describeServices(booking);
  const statusText = isPast && getBookingStatusStyle({ status }).label;

  return (
    <Panel>
      <Touchable
        role="button"
        aria-label={joinDetails(business.name, startText, servicesText, statusText)}
        onPress={() => router.push(`/bookings/${booking.id}`)}
      >
        <Row gap="md" padding="lg">
          {!hasLargeText && <DateTile booking={booking} isPast={isPast} />}
          <Column flex={1} gap="xxs">
            <Text variant="labelStrong" color={isPast ? 'textSecondary' : 'accent'}>
              {startText}
            </Text>
            <Text variant="button" numberOfLines={2}>
              {business.name}
            </Text>
            <Text variant="label" color="textSecondary" numberOfLines={2}>
              {servicesText}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {isPast && (
        <>
          <Divider />
          <Row gap="sm" paddingX="lg" paddingY="sm" justify="space-between" wrap>
            <BookingStatusPill status={status} />
            {!business.isClosed && (
              <Button
                label="Book again"
                accessibilityLabel={`Book again at ${business.name}`}
                variant="tinted"
                isCompact
                onPress={() => router.push(getBookAgainLink(business.id, booking))}
              />
            )}
          </Row>
        </>
      )}
    </Panel>
  );
}

export function BookingCardSkeleton(): ReactElement {
  return (
    <Panel padding="lg">
      <Row gap="md">
        <Skeleton {...TILE_SIZE} rounding="md" />
        <Column flex={1} gap="sm">
          <Skeleton height={12} width="55%" />
          <Skeleton height={16} width="70%" />
          <Skeleton height={12} width="45%" />
        </Column>
      </Row>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    ...TILE_SIZE,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
