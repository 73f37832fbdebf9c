import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, Text } from '@/ui';
import type { Property } from '../queries';

export function DeveloperSection({ property }: { property: Property }): ReactNode {
  const { t } = useTranslation();
  const hasName = property.developerName !== '';
  const hasNote = property.developerNote !== '';
  if (!hasName && !hasNote) return null;
  return (
    <>
      <SectionTitle
        title={t(hasNote ? 'catalog.property.developerNote' : 'catalog.property.developer')}
      />
      <Card className="gap-1">
        {hasName && <Text weight="semibold">{property.developerName}</Text>}
        {hasNote && <Text variant="label">{property.developerNote}</Text>}
      </Card>
    </>
  );
}
