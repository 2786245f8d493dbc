import type { ReactElement } from 'react';
import type { BusinessDetail } from '@/api/generated';
import { HoursTable } from '@/components/hours/HoursTable';
import { PinMap } from '@/components/map/PinMap';
import { Panel } from '@/components/shared/Panel';
import { Section } from '@/components/shared/Section';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Row, Text } from '@/design-system';

export function AboutSection({ business }: { business: BusinessDetail }): ReactElement {
  return (
    <>
      <Section title="Address">
        <Panel>
          <Row gap="md" paddingX="lg" paddingY="md">
            <TintedIcon name="map-marker-outline" />
            <Text variant="bodyStrong" selectable>
              {business.address}
            </Text>
          </Row>
        </Panel>
        <PinMap lat={business.lat} lng={business.lng} />
      </Section>
      <Section title="Opening hours">
        <HoursTable hours={business.hours} timeZone={business.timeZone} />
      </Section>
    </>
  );
}
