import type { ReactElement } from 'react';
import type { ProfileStaffMember } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { Sheet } from '@/components/shared/Sheet';

interface ServedBySheetProps {
  staff: ProfileStaffMember[];
  selectedStaffId: string;
  onSelect: (staffId: string) => void;
  /** Called after `onSelect` too. */
  onClose: () => void;
}

export function ServedBySheet({
  staff,
  selectedStaffId,
  onSelect,
  onClose,
}: ServedBySheetProps): ReactElement {
  return (
    <Sheet title="Who served?" onClose={onClose}>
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
    </Sheet>
  );
}
