import type { ReactElement, Ref } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import type { BusinessDetail, BusinessPhoto } from '@/api/generated';
import { clampNumber } from '@/utils/numbers';

export function describePhoto({ name, photos }: BusinessDetail, photoIndex: number): string {
  return `${name}, photo ${photoIndex + 1} of ${photos.length}`;
}

interface PhotoPagerProps {
  photos: BusinessPhoto[];
  initialIndex?: number;
  /** Renders a page as wide as the window. */
  renderPhoto: (photo: BusinessPhoto, index: number) => ReactElement;
  onIndexChange: (index: number) => void;
  ref?: Ref<FlatList<BusinessPhoto>>;
}

/** Swipes through photos, and loads only the visible one and its neighbours. */
export function PhotoPager({
  photos,
  initialIndex,
  renderPhoto,
  onIndexChange,
  ref,
}: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      ref={ref}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photos}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
      renderItem={({ item, index }) => renderPhoto(item, index)}
      // The offset leaves the content's range while iOS bounces at either end.
      onScroll={({ nativeEvent: { contentOffset } }) =>
        onIndexChange(clampNumber(Math.round(contentOffset.x / width), 0, photos.length - 1))
      }
    />
  );
}
