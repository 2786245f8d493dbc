import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { Agenda } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { Skeleton } from '@/components/shared/Skeleton';
import { formatTimeOffPeriod } from '@/components/time-off/timeOffText';
import {
  Column,
  createStyles,
  Icon,
  MAX_PINNED_FONT_SCALE,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { formatWeekdayDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const FLOATING_BUTTON_CLEARANCE = 88;
const SKELETON_BLOCK_HEIGHTS = [
  [80, 54, 108],
  [54, 108, 80, 54],
  [108, 54],
];

export function AgendaSkeleton(): ReactElement {
  return (
    <Row gap="sm" align="flex-start" paddingX="gutter" paddingY="sm">
      {SKELETON_BLOCK_HEIGHTS.map((heights, columnIndex) => (
        <Column key={columnIndex} flex={1} gap="xl">
          <Row gap="sm">
            <Skeleton height={30} width={30} rounding="full" />
            <Skeleton height={12} width="45%" />
          </Row>
          {heights.map((height, index) => (
            <Skeleton key={index} height={height} rounding="sm" />
          ))}
        </Column>
      ))}
    </Row>
  );
}

interface ClosedDayProps {
  agenda: Agenda;
  date: string;
  onShowNextDay: () => void;
}

export function ClosedDayView({ agenda, date, onShowNextDay }: ClosedDayProps): ReactElement {
  const [closure] = agenda.closures;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE }}>
      <MessageView
        icon="store-off-outline"
        tone="neutral"
        title="Closed"
        message={
          closure
            ? joinDetails(closure.label, formatTimeOffPeriod(closure))
            : `There are no opening hours on ${formatWeekdayDate(date)}.`
        }
        action={{ label: 'Next day', variant: 'tinted', onPress: onShowNextDay }}
      />
    </ScrollView>
  );
}

/** Floats over an empty grid, and lets presses through to it. */
export function EmptyHint(): ReactElement {
  const styles = useStyles();
  const { isOwner } = useMembership();
  const canEdit = useHasPermission('agenda');
  return (
    <Column gap="md" paddingX="lg" paddingY="md" style={styles.hint}>
      <Row gap="md" style={styles.hintContent}>
        <Icon name="calendar-blank-outline" size={24} color="accent" />
        <Column style={styles.hintText}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            No bookings yet
          </Text>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {canEdit ? 'Tap a free time to add one.' : 'New ones appear here right away.'}
          </Text>
        </Column>
      </Row>
      {isOwner && (
        <Button
          label="Invite clients"
          variant="tinted"
          isCompact
          onPress={() => router.push('/business/invites')}
        />
      )}
    </Column>
  );
}

export function TodayButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="button" aria-label="Back to today" onPress={onPress} style={styles.today}>
      <Icon name="calendar-today" size={18} color="accent" />
      <Text variant="labelStrong" color="accent" maxFontSizeMultiplier={1.3}>
        Today
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => {
  const floatingSurface = {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.card,
  } as const;
  return {
    hint: {
      ...floatingSurface,
      bottom: FLOATING_BUTTON_CLEARANCE,
      alignSelf: 'center',
      maxWidth: '90%',
      borderRadius: radius.lg,
      backgroundColor: colors.surface,
      pointerEvents: 'box-none',
    },
    hintContent: { pointerEvents: 'none' },
    hintText: { flexShrink: 1 },
    today: {
      ...floatingSurface,
      left: spacing.gutter,
      bottom: spacing.xxl,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.full,
    },
  };
});
