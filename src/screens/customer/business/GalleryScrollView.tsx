import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BusinessDetail } from '@/api/generated';
import { Column, createStyles, spacing } from '@/design-system';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { BusinessGallery, GALLERY_OVERLAP } from './BusinessGallery';
import { BusinessTopBar, TOP_BAR_HEIGHT } from './BusinessTopBar';

/** Fractions of the window's height. */
const GALLERY_HEIGHT_RATIOS = { photos: 0.28, categoryCover: 0.22 };

export interface GalleryScrollHandle {
  scrollPastGallery: () => Promise<void>;
}

interface GalleryScrollViewProps {
  business: BusinessDetail;
  onRefresh: () => PromiseLike<unknown>;
  children: ReactNode;
  ref: Ref<GalleryScrollHandle>;
}

/** Scrolls the gallery and `children` under a fixed top bar. */
export function GalleryScrollView({
  business,
  onRefresh,
  children,
  ref,
}: GalleryScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isPastGallery, setIsPastGallery] = useState(false);

  const heightRatio =
    GALLERY_HEIGHT_RATIOS[business.photos.length > 0 ? 'photos' : 'categoryCover'];
  const galleryHeight = Math.round(insets.top + windowHeight * heightRatio);
  const galleryEndOffset = galleryHeight - GALLERY_OVERLAP - insets.top - TOP_BAR_HEIGHT;

  async function scrollPastGallery(): Promise<void> {
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    scrollViewRef.current?.scrollTo({ y: galleryEndOffset + spacing.md, animated });
  }
  useImperativeHandle(ref, () => ({ scrollPastGallery }));

  return (
    <>
      <BusinessTopBar business={business} isOpaque={isPastGallery} />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        // A sheet among the children receives its first tap only if its ancestors allow it.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPastGallery(nativeEvent.contentOffset.y > galleryEndOffset)
        }
      >
        <BusinessGallery business={business} height={galleryHeight} />
        <Column gap="lg" paddingX="gutter" paddingY="xl" style={styles.page}>
          {children}
        </Column>
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    marginTop: -GALLERY_OVERLAP,
    borderTopLeftRadius: GALLERY_OVERLAP,
    borderTopRightRadius: GALLERY_OVERLAP,
    backgroundColor: colors.background,
  },
}));
