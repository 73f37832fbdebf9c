import type { ReactNode } from 'react';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  prominent?: boolean;
}

/** A heading between the cards of a scroll body; it sits closer to the card that follows it. */
export function SectionTitle({ title, prominent = false }: SectionTitleProps): ReactNode {
  return (
    <Text
      accessibilityRole="header"
      variant={prominent ? 'subtitle' : 'label'}
      tone={prominent ? 'onSurface' : 'onSurfaceVariant'}
      className={prominent ? 'mt-2 px-1' : '-mb-1 mt-1 px-1'}
    >
      {title}
    </Text>
  );
}
