import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BusinessPhoto } from '@/api/generated';
import { Photo } from '@/components/shared/Photo';
import { Pill } from '@/components/shared/Pill';
import { Column, createStyles, radius, Row, spacing, Touchable } from '@/design-system';

const SKELETON_PHOTO_COUNT = 4;

interface PhotoGridProps {
  photos: BusinessPhoto[];
  onSelect: (photoId: string) => void;
}

export function PhotoGrid({ photos, onSelect }: PhotoGridProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap style={styles.grid}>
      {photos.map(({ id, thumbnailUrl }, index) => (
        <Column key={id} padding="xs" style={index === 0 ? styles.coverCell : styles.cell}>
          <Touchable
            role="button"
            aria-label={index === 0 ? 'Cover photo' : `Photo ${index + 1}`}
            onPress={() => onSelect(id)}
            style={[styles.tile, index === 0 && styles.coverTile]}
          >
            <Photo url={thumbnailUrl} style={StyleSheet.absoluteFill} />
            {index === 0 && <Pill label="Cover" icon="star" />}
          </Touchable>
        </Column>
      ))}
    </Row>
  );
}

export function PhotoGridSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap style={styles.grid}>
      {Array.from({ length: SKELETON_PHOTO_COUNT }, (_, index) => (
        <Column key={index} padding="xs" style={index === 0 ? styles.coverCell : styles.cell}>
          <View style={[styles.tile, index === 0 && styles.coverTile]} />
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { margin: -spacing.xs },
  coverCell: { width: '100%' },
  cell: { width: '33.33%' },
  tile: {
    aspectRatio: 1,
    alignItems: 'flex-start',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.border,
  },
  coverTile: { aspectRatio: 16 / 10, padding: spacing.md, borderRadius: radius.lg },
}));
