import type { ReactElement } from 'react';
import type { Review } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';
import { Pill } from '@/components/shared/Pill';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Column, Row, Text } from '@/design-system';
import { formatDate } from '@/utils/dates';
import { StarRow } from './Stars';

export function ReviewItem({ review }: { review: Review }): ReactElement {
  const { authorName, authorPhotoUrl, stars, text, createdAt, isOwn } = review;
  return (
    <Column accessible gap="sm" padding="lg">
      <Row gap="md">
        {authorName ? (
          <Avatar name={authorName} photoUrl={authorPhotoUrl} />
        ) : (
          <TintedIcon name="account-check-outline" tone="neutral" />
        )}
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {authorName ?? 'Verified visitor'}
          </Text>
          <Row gap="sm" wrap>
            <StarRow rating={stars} />
            <Text variant="label" color="textSecondary">
              {formatDate(createdAt)}
            </Text>
          </Row>
        </Column>
        {isOwn && <Pill label="You" />}
      </Row>
      {text ? <Text>{text}</Text> : null}
    </Column>
  );
}
