import type { ReactElement } from 'react';
import type { BusinessSummary } from '@/api/generated';
import { IconButton } from '@/components/shared/IconButton';
import { selectIsFavourite, toggleFavourite } from '@/store/favouritesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function FavouriteButton({ business }: { business: BusinessSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector((state) => selectIsFavourite(state, business));
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'highlight' : 'text'}
      label={
        isFavourite
          ? `Remove ${business.name} from favourites`
          : `Add ${business.name} to favourites`
      }
      onPress={() => void dispatch(toggleFavourite(business))}
    />
  );
}
