import type { ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, detail, children }: SectionProps) {
  return (
    <Column gap={10}>
      <Row>
        <Column fill>
          <Typography role="heading" variant="section">
            {title}
          </Typography>
        </Column>
        {detail ? <Typography variant="detail">{detail}</Typography> : null}
      </Row>
      {children}
    </Column>
  );
}
