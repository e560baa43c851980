import type { ReactNode } from 'react';
import { Column } from './Layout';
import { TextRow } from './TextRow';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, detail, children }: SectionProps) {
  return (
    <Column gap={10}>
      <TextRow
        trailing={
          detail ? <Typography variant="detail">{detail}</Typography> : null
        }
      >
        <Typography role="heading" variant="section">
          {title}
        </Typography>
      </TextRow>
      {children}
    </Column>
  );
}
