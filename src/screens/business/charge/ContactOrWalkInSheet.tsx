import type { ReactElement, ReactNode } from 'react';
import type { ClientName } from '@/api/generated';
import { ClientPickerSheet } from '@/components/clients/ClientPickerSheet';
import { ListItem } from '@/components/shared/ListItem';
import { TintedIcon } from '@/components/shared/TintedIcon';

interface ContactOrWalkInSheetProps {
  title: string;
  notice?: ReactNode;
  /** Receives null for a walk-in. */
  onSelect: (contact: ClientName | null) => void;
  /** Called after `onSelect` too. */
  onClose: () => void;
}

export function ContactOrWalkInSheet(props: ContactOrWalkInSheetProps): ReactElement {
  const walkInOption = (
    <ListItem
      title="Walk-in"
      subtitle="A sale without a name"
      leading={<TintedIcon name="walk" />}
      onPress={() => {
        props.onSelect(null);
        props.onClose();
      }}
    />
  );
  return <ClientPickerSheet kind="contact" extraOption={walkInOption} {...props} />;
}
