import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Category } from '@/api/generated';
import { MessageView } from '@/components/shared/MessageView';
import { CATEGORY_STYLES } from '@/design-system';

export interface DiscoverFilters {
  category?: Category;
  searchText?: string;
  onClearFilters: () => void;
}

export function NoResultsView({
  category,
  searchText,
  onClearFilters,
}: DiscoverFilters): ReactElement {
  const showAll = {
    label: 'Show all businesses',
    variant: 'tinted',
    onPress: onClearFilters,
  } as const;
  const categoryStyle = category && CATEGORY_STYLES[category];

  if (searchText) {
    return (
      <MessageView
        icon="magnify"
        tone="neutral"
        title="No matches"
        message={`No business or service${categoryStyle ? ` in ${categoryStyle.pluralLabel}` : ''} matches “${searchText}”.`}
        action={showAll}
      />
    );
  }
  return (
    <MessageView
      icon={categoryStyle?.icon ?? 'storefront-outline'}
      title="No businesses nearby yet"
      message={
        categoryStyle
          ? `Nothing in ${categoryStyle.pluralLabel} so far. Try another category.`
          : 'Know a great barber, salon or spa? Send them one of your invites.'
      }
      action={
        category ? showAll : { label: 'Invite a business', onPress: () => router.push('/invites') }
      }
    />
  );
}
