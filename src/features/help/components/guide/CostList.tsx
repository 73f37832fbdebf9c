import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Notice } from '@/ui';

const COSTS = [
  { id: 'appraisal', icon: 'search-outline' },
  { id: 'insurance', icon: 'shield-checkmark-outline' },
  { id: 'registration', icon: 'document-text-outline' },
  { id: 'optionalServices', icon: 'people-outline' },
] as const;

/** The costs of a purchase that the scheme does not pay. */
export function CostList(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice intent="warning" icon="wallet-outline" message={t('help.guides.costsHint')} />
      <ListGroup leading="tile">
        {COSTS.map(({ id, icon }) => (
          <ListRow
            key={id}
            prominent
            icon={icon}
            title={t(`help.guides.costs.${id}.amount`)}
            subtitle={t(`help.guides.costs.${id}.title`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
