import { type ReactElement, useState } from 'react';
import { useGetBusinessProfileQuery } from '@/api/generated';
import { Field, useFieldStyles } from '@/components/form/Field';
import { Avatar } from '@/components/shared/Avatar';
import { Column, Icon, spacing, Text, Touchable } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { MemberPickerSheet } from './MemberPickerSheet';

interface MemberFieldProps {
  label?: string;
  staffId: string;
  onChange: (staffId: string) => void;
}

/** Shows the chosen team member, and opens a sheet of the active ones. */
export function MemberField({ label, staffId, onChange }: MemberFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { businessId } = useMembership();
  const profileQuery = useGetBusinessProfileQuery({ businessId });
  const members = useQueryContent(profileQuery).data?.staff ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedIndex = members.findIndex(({ id }) => id === staffId);
  const selectedMember = members[selectedIndex];
  const selectedName = selectedMember?.displayName ?? 'Choose';

  return (
    <Field label={label}>
      <Touchable
        role="button"
        aria-label={`Team member: ${selectedName}`}
        onPress={() => setIsSheetOpen(true)}
        style={[fieldStyles.box, { paddingLeft: spacing.md }]}
      >
        {selectedMember && (
          <Avatar
            name={selectedName}
            photoUrl={selectedMember.photoUrl}
            size={30}
            colorIndex={selectedIndex}
          />
        )}
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {selectedName}
          </Text>
        </Column>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
      {isSheetOpen && (
        <MemberPickerSheet
          title="Team member"
          selectedStaffId={staffId}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
