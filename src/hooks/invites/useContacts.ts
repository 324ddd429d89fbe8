import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { loadContacts, sendInvitation } from '../../services/contacts';
import type { Invitation, PhoneContact } from '../../services/contacts.types';

/** Asks for permission once, and checks it again when the user returns from Settings. */
export function useContactsQuery() {
  const hasAsked = useRef(false);
  return useQuery({
    queryKey: ['contacts'],
    queryFn: () => {
      const shouldAsk = !hasAsked.current;
      hasAsked.current = true;
      return loadContacts(shouldAsk);
    },
    networkMode: 'always',
    meta: { persist: false },
    gcTime: 0,
  });
}

export function useSendInvitation(invitation: Invitation) {
  return useMutation({
    mutationFn: (contacts: PhoneContact[]) => sendInvitation(contacts, invitation),
  });
}
