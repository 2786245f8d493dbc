import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { type GetTimeZoneOptionsApiResponse, useGetTimeZoneOptionsQuery } from '@/api/generated';
import { PickerField } from '@/components/form/PickerField';
import { SearchField } from '@/components/form/SearchField';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { QueryList } from '@/components/shared/QueryList';
import { Sheet } from '@/components/shared/Sheet';
import { Column } from '@/design-system';
import type { Coordinates } from '@/device/device';
import type { QueryResult } from '@/hooks/useQueryContent';
import { joinDetails, matchesSearchText } from '@/utils/text';
import type { DetailsControl } from './detailsSchema';

/** "New York" from "America/New_York". */
function formatCity(timeZone: string): string {
  return timeZone.replace(/^(?!Etc).*\//, '').replace(/_/g, ' ');
}

/** "America" from "America/New_York". */
function getRegion(timeZone: string): string {
  return timeZone.replace(/\/.*/, '');
}

/** Starts with the pin's time zone, the selected one, and the others in the pin's region. */
function listTimeZones(
  { timeZoneAtPin, timeZones }: GetTimeZoneOptionsApiResponse,
  selectedTimeZone = timeZoneAtPin,
): string[] {
  const regionalTimeZones = timeZones.filter(
    (timeZone) => getRegion(timeZone) === getRegion(timeZoneAtPin),
  );
  return [...new Set([timeZoneAtPin, selectedTimeZone, ...regionalTimeZones, ...timeZones])];
}

interface TimeZoneSheetProps {
  query: QueryResult<GetTimeZoneOptionsApiResponse>;
  selectedTimeZone?: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

function TimeZoneSheet({
  query,
  selectedTimeZone,
  onSelect,
  onClose,
}: TimeZoneSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const options = query.currentData;
  const matches = options && {
    items: listTimeZones(options, selectedTimeZone).filter((timeZone) =>
      matchesSearchText(timeZone, searchText),
    ),
  };

  return (
    <Sheet title="Time zone" isScrollable={false} onClose={onClose}>
      <Column paddingX="gutter">
        <SearchField placeholder="Search by city" value={searchText} onChangeText={setSearchText} />
      </Column>
      <QueryList
        query={{ ...query, currentData: matches }}
        getKey={(timeZone) => timeZone}
        renderItem={(timeZone) => (
          <ListItem
            role="radio"
            title={formatCity(timeZone)}
            subtitle={joinDetails(
              getRegion(timeZone),
              timeZone === options?.timeZoneAtPin && 'At your pin',
            )}
            isChecked={timeZone === selectedTimeZone}
            onPress={() => {
              onSelect(timeZone);
              onClose();
            }}
          />
        )}
        empty={
          <MessageView
            icon="earth"
            title="No time zone found"
            message="Try the largest city that shares your time."
          />
        }
      />
    </Sheet>
  );
}

interface TimeZoneFieldProps {
  control: DetailsControl;
  pin: Coordinates;
  savedTimeZone?: string;
}

export function TimeZoneField({ control, pin, savedTimeZone }: TimeZoneFieldProps): ReactElement {
  const {
    field: { value: chosenTimeZone, onChange },
  } = useController({ control, name: 'chosenTimeZone' });
  const [isPicking, setIsPicking] = useState(false);
  const query = useGetTimeZoneOptionsQuery(pin);
  const timeZoneAtPin = query.currentData?.timeZoneAtPin;
  const timeZone = chosenTimeZone ?? savedTimeZone ?? timeZoneAtPin;

  return (
    <>
      <PickerField
        label="Time zone"
        value={timeZone && formatCity(timeZone)}
        placeholder="Set from your pin"
        hint={
          timeZoneAtPin && timeZone !== timeZoneAtPin
            ? `Your pin is on ${formatCity(timeZoneAtPin)} time.`
            : 'Your hours, bookings and sales follow it.'
        }
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TimeZoneSheet
          query={query}
          selectedTimeZone={timeZone}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
