import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { BusinessDetail } from '@/api/generated';
import { CategoryCover } from '@/components/businesses/CategoryCover';
import { Photo } from '@/components/shared/Photo';
import { Column, createStyles, radius, spacing, Text, Touchable, useTheme } from '@/design-system';
import { describePhoto, PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

/** How far the page's rounded top edge covers the gallery. */
export const GALLERY_OVERLAP = radius.xxl;

interface BusinessGalleryProps {
  business: BusinessDetail;
  height: number;
}

export const BusinessGallery = memo(function BusinessGallery({
  business,
  height,
}: BusinessGalleryProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [openedIndex, setOpenedIndex] = useState<number>();
  const { category, photos } = business;

  return (
    <Column style={{ height }}>
      <CategoryCover category={category} iconSize={72} />
      {photos.length > 0 && (
        <>
          <PhotoPager
            photos={photos}
            onIndexChange={setPhotoIndex}
            renderPhoto={({ fullUrl }, index) => (
              <Touchable
                role="button"
                aria-label={describePhoto(business, index)}
                accessibilityHint="Opens it on the whole screen"
                onPress={() => setOpenedIndex(index)}
              >
                <Photo url={fullUrl} style={{ width, height }} />
              </Touchable>
            )}
          />
          <LinearGradient
            colors={[colors.scrim, colors.transparent]}
            style={styles.statusBarScrim}
          />
        </>
      )}
      {photos.length > 1 && (
        <Column aria-hidden paddingX="md" paddingY="xs" style={styles.counter}>
          <Text variant="captionStrong" color="onGradient" maxFontSizeMultiplier={1.3} isTabular>
            {photoIndex + 1} / {photos.length}
          </Text>
        </Column>
      )}
      {openedIndex !== undefined && (
        <PhotoViewer
          business={business}
          initialIndex={openedIndex}
          onClose={() => setOpenedIndex(undefined)}
        />
      )}
    </Column>
  );
});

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
