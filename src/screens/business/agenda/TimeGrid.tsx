import { memo, type ReactElement, useMemo, useRef } from 'react';
import { type FlatList, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { createStyles, spacing } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { getWallClockNow, MINUTES_PER_HOUR } from '@/utils/dates';
import { clampNumber } from '@/utils/numbers';
import { type AgendaColumn, getColumnsRange } from './agendaColumns';
import type { AgendaMode } from './agendaPeriod';
import { MAX_GRID_FONT_SCALE } from './BookingBlock';
import { DayHeader, MemberHeader } from './ColumnHeaders';
import { type GridActions, type GridCell, GridColumn } from './GridColumn';
import { getOffsetY } from './gridLayout';
import { AXIS_WIDTH, HourAxis, NowLine } from './HourAxis';

/** A week has narrower columns and shorter hours, to show more of it at once. */
const MODE_SIZES = {
  day: { minColumnWidth: 100, maxColumnScale: 1.3, minuteHeight: 2.4 },
  week: { minColumnWidth: 44, maxColumnScale: 1, minuteHeight: 1.6 },
};
const MINUTES_SHOWN_BEFORE_NOW = 60;
/** How much of the next column shows when not all of them fit, as a hint to scroll. */
const NEXT_COLUMN_FRACTION = 0.3;

function getColumnWidth(availableWidth: number, columnCount: number, minWidth: number): number {
  if (columnCount * minWidth <= availableWidth) return availableWidth / Math.max(columnCount, 1);
  const fullColumnCount = Math.max(1, Math.floor(availableWidth / minWidth - NEXT_COLUMN_FRACTION));
  return availableWidth / (fullColumnCount + NEXT_COLUMN_FRACTION);
}

interface TimeGridProps extends GridActions {
  columns: AgendaColumn[];
  mode: AgendaMode;
  today: string;
  selectedCell?: GridCell;
  /** The horizontal offset. It outlives the grid, which a closed or loading day replaces. */
  scrollX: SharedValue<number>;
  onSelectColumn: (column: AgendaColumn) => void;
  onRefresh: () => PromiseLike<unknown>;
}

/**
 * Columns that scroll both ways, under a header and beside an hour axis that stay in view. Columns
 * and bookings are keyed by index, so that another date updates their views and creates few.
 */
export const TimeGrid = memo(function TimeGrid({
  columns,
  mode,
  today,
  selectedCell,
  scrollX,
  onSelectColumn,
  onRefresh,
  ...actions
}: TimeGridProps): ReactElement {
  const styles = useStyles();
  const { timeZone } = useMembership();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<FlatList<AgendaColumn>>(null);
  const hasScrolledRef = useRef(false);

  const gridFontScale = clampNumber(fontScale, 1, MAX_GRID_FONT_SCALE);
  const minuteHeight = MODE_SIZES[mode].minuteHeight * gridFontScale;
  const scale = useMemo(
    () => ({ ...getColumnsRange(columns), minuteHeight }),
    [columns, minuteHeight],
  );
  const availableWidth = windowWidth - AXIS_WIDTH - spacing.xs;
  const columnWidth = getColumnWidth(
    availableWidth,
    columns.length,
    MODE_SIZES[mode].minColumnWidth * clampNumber(fontScale, 1, MODE_SIZES[mode].maxColumnScale),
  );
  const maxScrollX = Math.max(0, columns.length * columnWidth - availableWidth);
  const isTodayShown = columns.some(({ date }) => date === today);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x),
  );
  const headerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -Math.min(scrollX.get(), maxScrollX) }],
  }));

  function scrollToInitialOffsets(): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    horizontalRef.current?.scrollToOffset({ offset: scrollX.get(), animated: false });
    if (!isTodayShown) return;
    const now = getWallClockNow(timeZone);
    const minute = now.hour() * MINUTES_PER_HOUR + now.minute() - MINUTES_SHOWN_BEFORE_NOW;
    verticalRef.current?.scrollTo({ y: Math.max(0, getOffsetY(minute, scale)), animated: false });
  }

  return (
    <>
      <View style={styles.header}>
        <Animated.View style={[styles.headerRow, headerStyle]}>
          {columns.map((column, index) => (
            <View key={index} style={{ width: columnWidth }}>
              {mode === 'day' ? (
                <MemberHeader column={column} onPress={() => onSelectColumn(column)} />
              ) : (
                <DayHeader
                  column={column}
                  isToday={column.date === today}
                  onPress={() => onSelectColumn(column)}
                />
              )}
            </View>
          ))}
        </Animated.View>
      </View>
      <ScrollView
        ref={verticalRef}
        refreshControl={refreshControl}
        onContentSizeChange={scrollToInitialOffsets}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        <View>
          <HourAxis scale={scale} />
          <Animated.FlatList
            ref={horizontalRef}
            horizontal
            data={columns}
            keyExtractor={(_column, index) => String(index)}
            renderItem={({ item }) => (
              <GridColumn
                column={item}
                width={columnWidth}
                scale={scale}
                hasNowLine={mode === 'week' && item.date === today}
                selectedMinute={
                  selectedCell?.column.key === item.key ? selectedCell.minute : undefined
                }
                {...actions}
              />
            )}
            getItemLayout={(_data, index) => ({
              index,
              length: columnWidth,
              offset: index * columnWidth,
            })}
            initialNumToRender={Math.ceil(availableWidth / columnWidth)}
            windowSize={2}
            maxToRenderPerBatch={2}
            onScroll={handleScroll}
            snapToInterval={columnWidth}
            decelerationRate="fast"
            bounces={false}
            showsHorizontalScrollIndicator={false}
            style={styles.columns}
          />
          {mode === 'day' && isTodayShown && (
            <NowLine date={today} scale={scale} left={AXIS_WIDTH - spacing.xs} />
          )}
        </View>
      </ScrollView>
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  header: { marginLeft: AXIS_WIDTH, overflow: 'hidden' },
  headerRow: { flexDirection: 'row', alignSelf: 'flex-start' },
  body: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  content: { paddingTop: spacing.md },
  columns: { marginLeft: AXIS_WIDTH, marginRight: spacing.xs },
}));
