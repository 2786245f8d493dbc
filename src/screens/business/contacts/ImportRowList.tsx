import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import type { ContactImport, ImportedRow } from '@/api/generated';
import { ListItem } from '@/components/shared/ListItem';
import { PanelSegment } from '@/components/shared/Panel';
import { Column, createStyles, radius, Row, spacing, Text, Touchable } from '@/design-system';
import { formatNumber } from '@/utils/numbers';
import { describeRow } from './importText';

type RowStatus = ImportedRow['status'];

const STATUS_TABS = [
  { status: 'added', label: 'New', countField: 'addedCount', color: 'success' },
  { status: 'duplicate', label: 'Duplicates', countField: 'duplicateCount', color: 'text' },
  { status: 'refused', label: 'To fix', countField: 'refusedCount', color: 'danger' },
] as const;

const EMPTY_TEXTS: Record<RowStatus, string> = {
  added: 'There is nobody new in this file.',
  duplicate: 'There are no duplicates in this file.',
  refused: 'Every row could be read.',
};

function ImportRowItem({ row }: { row: ImportedRow }): ReactElement {
  return (
    <ListItem
      title={row.name || 'No name'}
      subtitle={describeRow(row)}
      subtitleColor={row.status === 'refused' ? 'danger' : undefined}
      detail={
        <Text variant="caption" color="textSecondary" isTabular>
          Row {row.rowNumber}
        </Text>
      }
    />
  );
}

interface ImportRowListProps {
  report: ContactImport;
  header: ReactNode;
}

/** A file's rows, one status at a time. Refused rows come first, because they need attention. */
export function ImportRowList({ report, header }: ImportRowListProps): ReactElement {
  const styles = useStyles();
  const [selectedStatus, setSelectedStatus] = useState<RowStatus>(() => {
    if (report.refusedCount > 0) return 'refused';
    return report.addedCount > 0 ? 'added' : 'duplicate';
  });
  const rows = useMemo(
    () => report.rows.filter(({ status }) => status === selectedStatus),
    [report, selectedStatus],
  );

  const tabs = STATUS_TABS.map(({ status, label, countField, color }) => (
    <Touchable
      key={status}
      role="tab"
      aria-label={`${label}: ${report[countField]}`}
      aria-selected={status === selectedStatus}
      onPress={() => setSelectedStatus(status)}
      style={[styles.tab, status === selectedStatus && styles.selectedTab]}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading" color={report[countField] > 0 ? color : 'textSecondary'} isTabular>
        {formatNumber(report[countField])}
      </Text>
    </Touchable>
  ));

  return (
    <FlashList
      data={rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <ImportRowItem row={item} />
        </PanelSegment>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
          <Row role="tablist" gap="sm" align="stretch" wrap>
            {tabs}
          </Row>
        </Column>
      }
      ListEmptyComponent={
        <Column paddingY="xxl">
          <Text color="textSecondary" align="center">
            {EMPTY_TEXTS[selectedStatus]}
          </Text>
        </Column>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  header: { paddingBottom: spacing.lg },
  tab: {
    flexGrow: 1,
    minWidth: '28%',
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTab: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
