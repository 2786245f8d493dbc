import type { ReactElement } from 'react';
import type { BusinessDetail } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { formatCount } from '@/utils/text';

interface TeamSectionProps {
  business: BusinessDetail;
  onSelect: (staffId: string) => void;
}

export function TeamSection({
  business: { staff, services },
  onSelect,
}: TeamSectionProps): ReactElement {
  return (
    <PanelList>
      {staff.map(({ id, displayName, photoUrl, acceptsBookings, serviceIds }, index) => {
        const isBookable = acceptsBookings && serviceIds.length > 0;
        const serviceText =
          serviceIds.length === services.length
            ? 'all services'
            : formatCount(serviceIds.length, 'service');
        return (
          <ListItem
            key={id}
            title={displayName}
            subtitle={isBookable ? `Book for ${serviceText}` : "Doesn't take bookings"}
            leading={<Avatar name={displayName} photoUrl={photoUrl} size={48} colorIndex={index} />}
            onPress={isBookable ? () => onSelect(id) : undefined}
          />
        );
      })}
    </PanelList>
  );
}
