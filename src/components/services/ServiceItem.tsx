import type { ReactElement } from 'react';
import type { Service } from '@/api/generated';
import { ListItem } from '@/components/shared/ListItem';
import { Column, createStyles, Icon, radius } from '@/design-system';
import { describeService } from '@/utils/describeService';
import type { ServiceSelection } from './useServiceSelection';

interface ServiceItemProps {
  service: Service;
  selection: ServiceSelection;
}

export function ServiceItem({ service, selection }: ServiceItemProps): ReactElement {
  const styles = useStyles();
  const isSelected = selection.selectedServices.includes(service);
  return (
    <ListItem
      role="checkbox"
      isChecked={isSelected}
      title={service.name}
      subtitle={describeService(service)}
      onPress={() => selection.toggleService(service.id)}
      trailing={
        <Column
          align="center"
          justify="center"
          style={[
            styles.mark,
            isSelected ? styles.selectedMark : selection.isAtLimit && styles.disabledMark,
          ]}
        >
          <Icon
            name={isSelected ? 'check' : 'plus'}
            size={20}
            color={isSelected ? 'onAccent' : 'accent'}
          />
        </Column>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 36,
    height: 36,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabledMark: { opacity: 0.35 },
}));
