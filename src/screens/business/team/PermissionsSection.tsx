import type { ReactElement } from 'react';
import type { Permission, TeamMember } from '@/api/generated';
import { SwitchItem } from '@/components/form/SwitchItem';
import { PanelList } from '@/components/shared/Panel';
import { Section } from '@/components/shared/Section';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Text } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { PERMISSION_TEXTS, PERMISSIONS } from './teamText';

interface PermissionsSectionProps {
  member: TeamMember;
  value: Permission[];
  onChange: (permissions: Permission[]) => void;
}

export function PermissionsSection({
  member,
  value,
  onChange,
}: PermissionsSectionProps): ReactElement {
  const editor = useMembership();
  const lockedPermissions = PERMISSIONS.filter(
    (permission) =>
      !editor.permissions.includes(permission) && !member.permissions.includes(permission),
  );

  return (
    <Section
      title="Permissions"
      description={
        member.hasApp
          ? `What ${member.displayName} can do besides seeing the agenda.`
          : 'These apply once they join with the app.'
      }
    >
      <PanelList>
        {PERMISSIONS.map((permission) => {
          const { label, description, icon } = PERMISSION_TEXTS[permission];
          const isGranted = value.includes(permission);
          return (
            <SwitchItem
              key={permission}
              title={label}
              subtitle={description}
              leading={<TintedIcon name={icon} tone={isGranted ? 'accent' : 'neutral'} />}
              value={isGranted}
              isDisabled={!member.canEdit || lockedPermissions.includes(permission)}
              onChange={(isOn) =>
                onChange(
                  isOn ? [...value, permission] : value.filter((other) => other !== permission),
                )
              }
            />
          );
        })}
      </PanelList>
      {member.canEdit && lockedPermissions.length > 0 && (
        <Text variant="label" color="textSecondary">
          You can only give permissions that you have yourself.
        </Text>
      )}
    </Section>
  );
}
