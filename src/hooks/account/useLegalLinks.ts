import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { accountKeys } from '../../api/account';
import { api } from '../../api/client';

interface LegalLink {
  title: string;
  url: string;
}

/** The terms of use and the privacy policy, each only if the server's operator has set it. */
export function useLegalLinks(): LegalLink[] {
  const { t } = useTranslation('account');
  const { data } = useQuery({
    queryKey: accountKeys.legalLinks,
    queryFn: ({ signal }) => api.get('/api/v1/legal-links', { signal }),
  });
  return [
    { title: t('legal.terms'), url: data?.termsUrl },
    { title: t('legal.privacyPolicy'), url: data?.privacyPolicyUrl },
  ].filter((link): link is LegalLink => Boolean(link.url));
}
