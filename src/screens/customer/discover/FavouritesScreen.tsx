import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useListFavouritesPagesInfiniteQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { useAppSelector } from '@/store/hooks';
import { selectCoordinates } from '@/store/locationSlice';
import { BusinessList } from './BusinessList';

export function FavouritesScreen(): ReactElement {
  const coordinates = useAppSelector(selectCoordinates);
  const favouritesQuery = useListFavouritesPagesInfiniteQuery({ ...coordinates });

  return (
    <Screen title="Favourites" isScrollable={false}>
      <BusinessList
        query={favouritesQuery}
        empty={
          <MessageView
            icon="heart-outline"
            title="No favourites yet"
            message="Tap the heart on a business to keep it here."
            action={{ label: 'Discover businesses', onPress: () => router.dismissTo('/discover') }}
          />
        }
      />
    </Screen>
  );
}
