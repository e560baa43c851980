import type { ReactNode } from 'react';
import type { TextVariant } from '../theme';
import { Column, Row } from './Layout';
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
    <Row>
      {leading}
      <Column fill>
        <Typography variant={titleVariant}>{title}</Typography>
        {subtitle ? <Typography variant="detail">{subtitle}</Typography> : null}
      </Column>
      {trailing}
    </Row>
  );
}
