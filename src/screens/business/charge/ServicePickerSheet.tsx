import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import type { Service } from '@/api/generated';
import { SearchField } from '@/components/form/SearchField';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { MessageView } from '@/components/shared/MessageView';
import { Notice } from '@/components/shared/Notice';
import { PanelSegment } from '@/components/shared/Panel';
import { Sheet } from '@/components/shared/Sheet';
import { Column, spacing } from '@/design-system';
import { formatPrice } from '@/utils/money';
import { matchesSearchText } from '@/utils/text';
import { hasService } from './chargeDraft';

interface ServicePickerSheetProps {
  services: Service[];
  selectedServices: Service[];
  /** Set while no further service can be selected. */
  limitMessage?: string;
  onToggle: (service: Service) => void;
  onClose: () => void;
}

export function ServicePickerSheet({
  services,
  selectedServices,
  limitMessage,
  onToggle,
  onClose,
}: ServicePickerSheetProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const matches = services.filter(({ name }) => matchesSearchText(name, typedText));

  const footer = (
    <>
      {limitMessage && <Notice icon="information-outline" message={limitMessage} />}
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Services" isScrollable={false} footer={footer} onClose={onClose}>
      <Column paddingX="gutter">
        <SearchField placeholder="Search services" value={typedText} onChangeText={setTypedText} />
      </Column>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.gutter }}
        renderItem={({ item: service, index }) => (
          <PanelSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListItem
              role="checkbox"
              title={service.name}
              subtitle={formatPrice(service.priceCents)}
              isChecked={hasService(selectedServices, service)}
              onPress={() => onToggle(service)}
            />
          </PanelSegment>
        )}
        ListEmptyComponent={
          <MessageView
            icon="magnify"
            title="No service by that name"
            message="You can also type the amount without one."
          />
        }
      />
    </Sheet>
  );
}
