import { useState } from 'react';
import type { Service } from '@/api/generated';
import { createId } from '@/utils/ids';

/** An existing service, or the id and any suggested values of a new one. */
export type ServiceDraft = Pick<Service, 'id'> & Partial<Service> & { isNew: boolean };

interface ServiceDraftControl {
  draft?: ServiceDraft;
  isOpen: boolean;
  startAdding: (suggestion?: Pick<Service, 'name' | 'minutes'>) => void;
  startEditing: (service: Service) => void;
  /** Keeps the draft, so that opening the same service again shows what was typed. */
  closeSheet: () => void;
  clearDraft: () => void;
}

export function useServiceDraft(): ServiceDraftControl {
  const [draft, setDraft] = useState<ServiceDraft>();
  const [isOpen, setIsOpen] = useState(false);

  return {
    draft,
    isOpen,
    startAdding: (suggestion) => {
      const isResuming = draft?.isNew && (!suggestion || suggestion.name === draft.name);
      if (!isResuming) setDraft({ ...suggestion, id: createId(), isNew: true });
      setIsOpen(true);
    },
    startEditing: (service) => {
      setDraft({ ...service, isNew: false });
      setIsOpen(true);
    },
    closeSheet: () => setIsOpen(false),
    clearDraft: () => setDraft(undefined),
  };
}
