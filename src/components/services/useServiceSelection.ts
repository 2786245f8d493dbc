import { useState } from 'react';
import { type BusinessStaffMember, LIMITS, type Service } from '@/api/generated';

export interface ServiceSelection {
  /** The business's services or, once a member is chosen, those that the member performs. */
  offeredServices: Service[];
  /** In menu order. */
  selectedServices: Service[];
  isAtLimit: boolean;
  staffMember?: BusinessStaffMember;
  toggleService: (serviceId: string) => void;
  setStaffId: (staffId?: string) => void;
  clearSelection: () => void;
}

/** Derived from ids, so that a refetch drops a service or member that is no longer offered. */
export function useServiceSelection(
  { services, staff = [] }: { services: Service[]; staff?: BusinessStaffMember[] },
  initialServiceIds: string[] = [],
): ServiceSelection {
  const [serviceIds, setServiceIds] = useState(initialServiceIds);
  const [staffId, setStaffId] = useState<string>();

  const staffMember = staff.find(({ id }) => id === staffId);
  const offeredServices = staffMember
    ? services.filter(({ id }) => staffMember.serviceIds.includes(id))
    : services;
  const selectedServices = offeredServices.filter(({ id }) => serviceIds.includes(id));
  const isAtLimit = selectedServices.length >= LIMITS.servicesPerBooking;

  function toggleService(serviceId: string): void {
    const selectedIds = selectedServices.map(({ id }) => id);
    if (selectedIds.includes(serviceId))
      setServiceIds(selectedIds.filter((id) => id !== serviceId));
    else if (!isAtLimit) setServiceIds([...selectedIds, serviceId]);
  }

  function clearSelection(): void {
    setServiceIds([]);
    setStaffId(undefined);
  }

  return {
    offeredServices,
    selectedServices,
    isAtLimit,
    staffMember,
    toggleService,
    setStaffId,
    clearSelection,
  };
}
