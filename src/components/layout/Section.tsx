import type { ReactNode } from 'react';
import { Text } from '../text';
import { Column } from './Column';
import { Row } from './Row';

interface SectionProps {
  title: string;
  /** Stands at the far end of the heading. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row spread>
        <Text role="heading" aria-level={2} variant="label" tone="muted">
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Column>
  );
}
