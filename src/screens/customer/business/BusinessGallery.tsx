import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import type { BusinessDetail } from '@/api/generated';
import { CategoryCover } from '@/components/businesses/CategoryCover';
import { Photo } from '@/components/shared/Photo';
import { Column, createStyles, radius, spacing, Text, useTheme } from '@/design-system';

/** How far the page's rounded top edge covers the gallery. */
export const GALLERY_OVERLAP = radius.xxl;

interface BusinessGalleryProps {
  business: BusinessDetail;
  height: number;
}

export function BusinessGallery({
  business: { name, category, photos },
  height,
}: BusinessGalleryProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [photoIndex, setPhotoIndex] = useState(0);

  return (
    <Column style={{ height }}>
      <CategoryCover category={category} iconSize={72} />
      {photos.length > 0 && (
        <>
          <FlatList
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            data={photos}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
            renderItem={({ item, index }) => (
              <Photo
                url={item.fullUrl}
                alt={`${name}, photo ${index + 1} of ${photos.length}`}
                style={{ width, height }}
              />
            )}
            onScroll={({ nativeEvent }) =>
              setPhotoIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
          />
          <LinearGradient
            colors={[colors.scrim, colors.transparent]}
            style={styles.statusBarScrim}
          />
        </>
      )}
      {photos.length > 1 && (
        <Column aria-hidden paddingX="md" paddingY="xs" style={styles.counter}>
          <Text variant="captionStrong" color="onGradient" isTabular>
            {photoIndex + 1} / {photos.length}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  statusBarScrim: { ...StyleSheet.absoluteFill, bottom: '55%', pointerEvents: 'none' },
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: GALLERY_OVERLAP + spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
