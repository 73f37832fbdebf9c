import { useTranslation } from 'react-i18next';
import { usePublicQuery } from '@/api';
import { useServices } from '@/services';

interface AssociationDetails {
  name: string;
  hotlinePhone: string;
  /** Markdown. */
  privacyText: string;
  contactEmail: string | null;
}

/** Returns the association's details, with built-in values for those that the server has not sent. */
export function useAssociation(): AssociationDetails {
  const { t } = useTranslation();
  const { config } = useServices();
  const { data } = usePublicQuery('/association');
  return {
    name: data?.name ?? t('association.defaultName'),
    hotlinePhone: data?.hotlinePhone ?? config.hotlinePhone,
    privacyText: data?.privacyText ?? t('association.defaultPrivacyText'),
    contactEmail: data?.contactEmail ?? null,
  };
}
