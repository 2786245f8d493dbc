import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type BusinessDetail, useCreateBookingMutation } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { BookingFooter } from '@/components/services/BookingFooter';
import { useServiceSelection } from '@/components/services/useServiceSelection';
import { OfflineNotice } from '@/components/shared/QueryView';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import type { QueryResult } from '@/hooks/useQueryContent';
import { useAppDispatch } from '@/store/hooks';
import { toastShown } from '@/store/toastSlice';
import { SHARED_BOOKING_MUTATION } from '../slot-picker/sharedBookingMutation';
import { AboutSection } from './AboutSection';
import { BusinessOverview } from './BusinessOverview';
import { type GalleryScrollHandle, GalleryScrollView } from './GalleryScrollView';
import { ReviewsSection } from './ReviewsSection';
import { ServicesSection } from './ServicesSection';
import { TeamSection } from './TeamSection';

const SECTIONS = [
  { value: 'services', label: 'Services' },
  { value: 'team', label: 'Team' },
  { value: 'reviews', label: 'Reviews' },
  { value: 'about', label: 'About' },
] as const;

type SectionName = (typeof SECTIONS)[number]['value'];

interface BusinessPageProps {
  business: BusinessDetail;
  query: QueryResult<BusinessDetail>;
}

export function BusinessPage({ business, query }: BusinessPageProps): ReactElement {
  const dispatch = useAppDispatch();
  const scrollRef = useRef<GalleryScrollHandle>(null);
  const [section, setSection] = useState<SectionName>('services');
  const selection = useServiceSelection(business);
  const [, { data: newBooking }] = useCreateBookingMutation(SHARED_BOOKING_MUTATION);
  const clearSelection = useEffectEvent(selection.clearSelection);

  useEffect(() => {
    if (newBooking) clearSelection();
  }, [newBooking]);

  function showSection(newSection: SectionName): void {
    setSection(newSection);
    void scrollRef.current?.scrollPastOverview();
  }

  function selectStaffMember(staffId: string): void {
    selection.setStaffId(staffId);
    showSection('services');
  }

  function startBooking(): void {
    const { selectedServices, staffMember } = selection;
    if (selectedServices.length === 0) {
      showSection('services');
      dispatch(toastShown({ kind: 'info', message: 'Pick at least one service to book.' }));
      return;
    }
    router.push({
      pathname: `/businesses/${business.id}/book`,
      params: {
        serviceIds: selectedServices.map(({ id }) => id).join(','),
        ...(staffMember && { staffId: staffMember.id }),
      },
    });
  }

  return (
    <Screen
      hasTitleBar={false}
      isScrollable={false}
      isFooterBar
      footer={
        <BookingFooter
          selection={selection}
          onBook={startBooking}
          isDisabled={business.services.length === 0}
        />
      }
    >
      <GalleryScrollView
        ref={scrollRef}
        business={business}
        onRefresh={query.refetch}
        overview={
          <>
            <OfflineNotice query={query} />
            <BusinessOverview business={business} />
          </>
        }
      >
        <SegmentedControl options={SECTIONS} value={section} onChange={showSection} />
        {section === 'services' && <ServicesSection selection={selection} onBook={startBooking} />}
        {section === 'team' && <TeamSection business={business} onSelect={selectStaffMember} />}
        {section === 'reviews' && <ReviewsSection business={business} />}
        {section === 'about' && <AboutSection business={business} />}
      </GalleryScrollView>
    </Screen>
  );
}
