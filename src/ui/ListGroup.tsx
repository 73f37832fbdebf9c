import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** The distance from the card's edge to the rows' text, by what precedes the text. */
const SEPARATOR_INSETS = { none: 16, icon: 50, tile: 72 };

interface ListGroupProps {
  children: ReactNode;
  /** What the rows start with; separators align with the text after it. */
  leading?: keyof typeof SEPARATOR_INSETS;
  className?: string;
}

/** A card of rows with inset separators between them. */
export function ListGroup({ children, leading = 'icon', className }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padded={false} className={className}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={SEPARATOR_INSETS[leading]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
