import type { ReactElement } from 'react';
import type { Category, Service } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { Row } from '@/design-system';

/** Each name's usual duration in minutes. */
const SUGGESTIONS: Record<Category, Record<string, number>> = {
  barber: {
    'Classic cut': 30,
    'Skin fade': 45,
    'Beard trim': 15,
    'Cut and beard': 45,
    'Hot towel shave': 30,
    'Kids cut': 30,
  },
  salon: {
    'Cut and style': 60,
    Blowout: 45,
    'Root touch-up': 90,
    Highlights: 120,
    Balayage: 180,
    Updo: 60,
  },
  nails: {
    Manicure: 30,
    'Gel manicure': 45,
    Pedicure: 45,
    'Acrylic set': 90,
    'Nail art': 30,
    'Gel removal': 15,
  },
  spa: {
    'Swedish massage': 60,
    'Deep tissue': 60,
    Facial: 60,
    'Hot stones': 90,
    'Body scrub': 45,
    Reflexology: 30,
  },
  other_frequent: { 'Brow shaping': 15, 'Lash lift': 45, Waxing: 30, Makeup: 60, 'Spray tan': 30 },
  doctor: { 'First consultation': 45, 'Follow-up': 15, 'Annual checkup': 45, Vaccination: 15 },
  dentist: { Checkup: 30, Cleaning: 45, Whitening: 60, Filling: 45, 'X-rays': 15 },
  other_occasional: { Consultation: 45, Assessment: 60, Treatment: 60, 'Follow-up': 30 },
};

interface ServiceSuggestionsProps {
  category: Category;
  /** The menu so far, whose names are not suggested again. */
  services: Service[];
  onSelect: (suggestion: Pick<Service, 'name' | 'minutes'>) => void;
}

export function ServiceSuggestions({
  category,
  services,
  onSelect,
}: ServiceSuggestionsProps): ReactElement | null {
  const usedNames = new Set(services.map(({ name }) => name.toLowerCase()));
  const suggestions = Object.entries(SUGGESTIONS[category]).filter(
    ([name]) => !usedNames.has(name.toLowerCase()),
  );
  if (suggestions.length === 0) return null;

  return (
    <Section title="Quick add" description="Tap one and set your price.">
      <Row wrap gap="sm">
        {suggestions.map(([name, minutes]) => (
          <Button
            key={name}
            label={name}
            accessibilityLabel={`Add ${name}`}
            icon="plus"
            variant="secondary"
            isCompact
            onPress={() => onSelect({ name, minutes })}
          />
        ))}
      </Row>
    </Section>
  );
}
