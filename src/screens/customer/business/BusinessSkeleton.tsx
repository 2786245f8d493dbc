import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/components/navigation/goBack';
import { IconButton } from '@/components/shared/IconButton';
import { ListSkeleton, Skeleton } from '@/components/shared/Skeleton';
import { Column, spacing, useTheme } from '@/design-system';
import { GALLERY_OVERLAP } from './BusinessGallery';
import { useGalleryHeight } from './useGalleryHeight';

export function GallerySkeleton(): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const height = useGalleryHeight('photos') - GALLERY_OVERLAP;
  return (
    <Column
      paddingX="gutter"
      style={{
        height,
        paddingTop: top + spacing.sm,
        marginBottom: spacing.xl,
        backgroundColor: colors.border,
      }}
    >
      <IconButton icon="chevron-left" label="Back" onPress={goBack} />
    </Column>
  );
}

export function BusinessSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={24} width="60%" />
      <Skeleton height={14} width="75%" />
      <Skeleton height={76} />
      <Skeleton height={44} rounding="md" />
      <ListSkeleton rowCount={4} />
    </>
  );
}
