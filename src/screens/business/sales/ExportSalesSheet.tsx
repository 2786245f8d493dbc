import { type ReactElement, useState } from 'react';
import { useDownloadSalesMutation } from '@/api/downloads';
import type { SalesSummary } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { ErrorNotice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { Sheet } from '@/components/shared/Sheet';
import { Text } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useCsvExport } from '@/hooks/useCsvExport';
import { getWallClockNow } from '@/utils/dates';
import { formatPeriod } from './salesText';

interface ExportRange {
  label: string;
  startDate: string;
  endDate: string;
}

function createYearRange(year: number): ExportRange {
  return { label: `All of ${year}`, startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

interface ExportSalesSheetProps {
  summary: SalesSummary;
  onClose: () => void;
}

export function ExportSalesSheet({ summary, onClose }: ExportSalesSheetProps): ReactElement {
  const { businessId, timeZone } = useMembership();
  const [downloadSales] = useDownloadSalesMutation();
  const { shareDownload, isExporting, error } = useCsvExport(onClose);

  const year = getWallClockNow(timeZone).year();
  const periodRange = { ...summary, label: formatPeriod(summary) };
  const [{ label, startDate, endDate }, setRange] = useState<ExportRange>(periodRange);

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Share CSV file"
        icon="export-variant"
        isLoading={isExporting}
        onPress={() =>
          shareDownload(
            `sales-${startDate}-to-${endDate}.csv`,
            downloadSales({ businessId, startDate, endDate }),
          )
        }
      />
    </>
  );
  return (
    <Sheet title="Export sales" onClose={onClose} footer={footer}>
      <Text color="textSecondary">One row for each sale, ready for your spreadsheet.</Text>
      <PanelList>
        {[periodRange, createYearRange(year), createYearRange(year - 1)].map((range) => (
          <ListItem
            key={range.label}
            role="radio"
            title={range.label}
            isChecked={range.label === label}
            onPress={() => setRange(range)}
          />
        ))}
      </PanelList>
    </Sheet>
  );
}
