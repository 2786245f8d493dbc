import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, type IconName, Row, sizes, Text, Touchable } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/utils/text';

const STAR_VALUES = [1, 2, 3, 4, 5];
/** Indexed by the number of stars. */
const STAR_CAPTIONS = ['Tap a star to rate', 'Poor', 'Not great', 'Okay', 'Good', 'Excellent'];

function getStarIcon(starValue: number, rating: number): IconName {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (nearestHalf >= starValue) return 'star';
  return nearestHalf >= starValue - 0.5 ? 'star-half-full' : 'star-outline';
}

export function StarRow({ rating }: { rating: number }): ReactElement {
  return (
    <Row accessible role="img" aria-label={`${Number(rating.toFixed(1))} out of 5 stars`}>
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, rating)} size={16} color="star" />
      ))}
    </Row>
  );
}

interface StarInputProps {
  /** 0 until the user has chosen. */
  value: number;
  onChange: (stars: number) => void;
  errorMessage?: string;
}

export function StarInput({ value, onChange, errorMessage }: StarInputProps): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <Column align="center" gap="xs">
      <Row role="radiogroup" aria-label="Rating" gap="xs">
        {STAR_VALUES.map((starValue) => (
          <Touchable
            key={starValue}
            role="radio"
            aria-label={formatCount(starValue, 'star')}
            aria-checked={starValue === value}
            onPress={() => onChange(starValue)}
            style={styles.starButton}
          >
            <Icon
              name={getStarIcon(starValue, value)}
              size={42}
              color={starValue <= value ? 'star' : 'borderStrong'}
            />
          </Touchable>
        ))}
      </Row>
      <Text variant="bodyStrong" align="center" color={errorMessage ? 'danger' : 'textSecondary'}>
        {errorMessage ?? STAR_CAPTIONS[value]}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  starButton: {
    width: sizes.touchTarget,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
