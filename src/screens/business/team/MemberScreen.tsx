import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { MessageView } from '@/components/shared/MessageView';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { OfflineNotice } from '@/components/shared/QueryView';
import { Column, Row, Text } from '@/design-system';
import { formatCount } from '@/utils/text';
import { AppInviteSection } from './AppInviteSection';
import { DeactivationSheet } from './DeactivationSheet';
import { MemberAvatar } from './MemberAvatar';
import { type LoadedMember, MemberLoader } from './MemberLoader';
import { PermissionsSection } from './PermissionsSection';
import { ReactivationFooter } from './ReactivationFooter';
import { RenameSheet } from './RenameSheet';
import { ScheduleSection } from './ScheduleSection';
import { getAppStatus } from './teamText';
import { useMemberDraft } from './useMemberDraft';

function MemberHeader({ member, team }: Pick<LoadedMember, 'member' | 'team'>): ReactElement {
  return (
    <Row gap="lg">
      <MemberAvatar member={member} team={team} size={72} />
      <Column flex={1} gap="sm">
        <Text role="heading" variant="title" numberOfLines={3}>
          {member.displayName}
        </Text>
        <Row gap="xs" wrap>
          <Pill {...(member.isOwner ? { label: 'Owner' } : getAppStatus(member))} />
          {member.upcomingBookingCount > 0 && (
            <Pill
              tone="neutral"
              label={formatCount(member.upcomingBookingCount, 'upcoming booking')}
            />
          )}
        </Row>
      </Column>
    </Row>
  );
}

function MemberDetail({ member, team, teamQuery }: LoadedMember): ReactElement {
  const draft = useMemberDraft(member);
  const [openSheet, setOpenSheet] = useState<'rename' | 'deactivate'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function startDeactivation(): void {
    if (member.upcomingBookingCount > 0) router.push(`/business/team/${member.id}/deactivate`);
    else setOpenSheet('deactivate');
  }

  const hasUnsavedChanges = draft.isDirty && member.active;
  const saveFooter = hasUnsavedChanges && (
    <>
      <ErrorNotice error={draft.error} />
      <Button label="Save changes" isLoading={draft.isSaving} onPress={draft.saveSettings} />
    </>
  );

  return (
    <Screen
      title="Team member"
      actions={
        member.canEdit && (
          <IconButton
            icon="pencil-outline"
            label="Change name"
            onPress={() => setOpenSheet('rename')}
          />
        )
      }
      footer={member.active ? saveFooter : <ReactivationFooter />}
      isFooterBar
      onRefresh={teamQuery.refetch}
    >
      <OfflineNotice query={teamQuery} />
      <MemberHeader member={member} team={team} />
      {!member.canEdit && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message="Only the owner can change these settings."
        />
      )}
      {member.active ? (
        <>
          {!member.hasApp && <AppInviteSection member={member} />}
          <ScheduleSection
            acceptsBookings={draft.acceptsBookings}
            canEdit={member.canEdit}
            onChange={(acceptsBookings) => draft.changeSettings({ acceptsBookings })}
          />
          {member.isOwner ? (
            <Notice icon="shield-check-outline" message="The owner always has every permission." />
          ) : (
            <PermissionsSection
              member={member}
              value={draft.permissions}
              onChange={(permissions) => draft.changeSettings({ permissions })}
            />
          )}
          {member.canEdit && !member.isOwner && (
            <Button
              label="Deactivate"
              icon="account-off-outline"
              variant="danger"
              onPress={startDeactivation}
            />
          )}
        </>
      ) : (
        <MessageView
          icon="account-off-outline"
          tone="neutral"
          title="Off the agenda"
          message={`They can't be booked or open the business. Reactivating brings them back${member.hasApp ? ', with the permissions they had' : ''}.`}
        />
      )}
      {openSheet === 'rename' && (
        <RenameSheet displayName={member.displayName} onClose={closeSheet} />
      )}
      {openSheet === 'deactivate' && <DeactivationSheet member={member} onClose={closeSheet} />}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

export function MemberScreen(): ReactElement {
  return <MemberLoader>{(loaded) => <MemberDetail {...loaded} />}</MemberLoader>;
}
