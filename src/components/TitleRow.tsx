import type { ReactNode } from 'react';
import type { TextVariant } from '../theme';
import { TextRow } from './TextRow';
import { Typography } from './Typography';

interface TitleRowProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The first row of a card. */
export function TitleRow({
  title,
  titleVariant = 'section',
  subtitle,
  leading,
  trailing,
}: TitleRowProps) {
  return (
    <TextRow leading={leading} trailing={trailing}>
      <Typography variant={titleVariant}>{title}</Typography>
      {subtitle ? <Typography variant="detail">{subtitle}</Typography> : null}
    </TextRow>
  );
}
