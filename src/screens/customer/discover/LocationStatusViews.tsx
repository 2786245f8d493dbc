import type { ReactElement } from 'react';
import { Notice } from '@/components/shared/Notice';
import { Icon, type IconName, MAX_PINNED_FONT_SCALE, Row, Text } from '@/design-system';
import type { LocationStatus } from '@/store/locationSlice';

const SORT_LABELS: Record<LocationStatus, { icon: IconName; text: string }> = {
  unknown: { icon: 'near-me', text: 'Nearest first' },
  located: { icon: 'near-me', text: 'Nearest first' },
  locating: { icon: 'crosshairs', text: 'Finding your location…' },
  denied: { icon: 'sort-alphabetical-variant', text: 'Sorted A to Z' },
  unavailable: { icon: 'sort-alphabetical-variant', text: 'Sorted A to Z' },
};

const BANNERS = {
  denied: { message: 'Allow location to see the nearest businesses first.', actionLabel: 'Allow' },
  unavailable: {
    message: "We can't find you. Check that location is on to see the nearest first.",
    actionLabel: 'Try again',
  },
};

export function SortLabel({ status }: { status: LocationStatus }): ReactElement {
  const { icon, text } = SORT_LABELS[status];
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color="textSecondary" />
      <Text
        variant="label"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {text}
      </Text>
    </Row>
  );
}

interface LocationBannerProps {
  status: keyof typeof BANNERS;
  onRequestLocation: () => void;
}

export function LocationBanner({ status, onRequestLocation }: LocationBannerProps): ReactElement {
  const { message, actionLabel } = BANNERS[status];
  return (
    <Notice
      icon="map-marker-off-outline"
      message={message}
      action={{ label: actionLabel, onPress: onRequestLocation }}
    />
  );
}
