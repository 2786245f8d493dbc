import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import type { Category } from '@/api/generated';
import { SearchField } from '@/components/form/SearchField';
import { Screen } from '@/components/navigation/Screen';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { IconButton } from '@/components/shared/IconButton';
import { SkeletonGroup } from '@/components/shared/Skeleton';
import { Column } from '@/design-system';
import { useSearchText } from '@/hooks/useSearchText';
import { useAppSelector } from '@/store/hooks';
import { selectLocationStatus } from '@/store/locationSlice';
import { BusinessListSkeleton } from './BusinessList';
import { CategoryFilter } from './CategoryFilter';
import { DiscoverResults } from './DiscoverResults';
import { LocationBanner, SortLabel } from './LocationStatusViews';
import { useLocationUpdates } from './useLocationUpdates';

export function DiscoverScreen(): ReactElement {
  const requestLocation = useLocationUpdates();
  const locationStatus = useAppSelector(selectLocationStatus);
  const [category, setCategory] = useState<Category>();
  const { inputText, setInputText, searchText } = useSearchText();

  const clearFilters = useCallback(() => {
    setCategory(undefined);
    setInputText('');
  }, [setInputText]);

  return (
    <Screen
      title="Discover"
      subtitle={<SortLabel status={locationStatus} />}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="heart-outline"
            label="Favourites"
            onPress={() => router.push('/favourites')}
          />
          <NotificationsButton />
        </>
      }
      toolbar={
        <>
          <SearchField
            placeholder="Business or service"
            value={inputText}
            onChangeText={setInputText}
          />
          <CategoryFilter value={category} onChange={setCategory} />
        </>
      }
    >
      {locationStatus === 'unknown' ? (
        <Column paddingX="gutter">
          <SkeletonGroup>
            <BusinessListSkeleton />
          </SkeletonGroup>
        </Column>
      ) : (
        <DiscoverResults
          // Drops the previous category's rows and scroll position.
          key={category}
          category={category}
          searchText={searchText}
          onClearFilters={clearFilters}
          banner={
            locationStatus === 'denied' || locationStatus === 'unavailable' ? (
              <LocationBanner status={locationStatus} onRequestLocation={requestLocation} />
            ) : undefined
          }
        />
      )}
    </Screen>
  );
}
