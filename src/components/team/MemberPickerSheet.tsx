import type { ReactElement } from 'react';
import { useGetBusinessProfileQuery } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { QueryView } from '@/components/shared/QueryView';
import { Sheet } from '@/components/shared/Sheet';
import { useMembership } from '@/hooks/useAccount';

interface MemberPickerSheetProps {
  title: string;
  selectedStaffId: string;
  onSelect: (staffId: string) => void;
  /** Called after `onSelect` too. */
  onClose: () => void;
}

/** Picks one of the selected business's active members. */
export function MemberPickerSheet({
  title,
  selectedStaffId,
  onSelect,
  onClose,
}: MemberPickerSheetProps): ReactElement {
  const { businessId } = useMembership();
  const profileQuery = useGetBusinessProfileQuery({ businessId });
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryView query={profileQuery}>
        {({ staff }) => (
          <PanelList>
            {staff.map(({ id, displayName, photoUrl }, index) => (
              <ListItem
                key={id}
                role="radio"
                title={displayName}
                isChecked={id === selectedStaffId}
                leading={<Avatar name={displayName} photoUrl={photoUrl} colorIndex={index} />}
                onPress={() => {
                  onSelect(id);
                  onClose();
                }}
              />
            ))}
          </PanelList>
        )}
      </QueryView>
    </Sheet>
  );
}
