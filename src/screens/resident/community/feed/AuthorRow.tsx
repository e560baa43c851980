import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Author } from '../../../../api';
import {
  Avatar,
  Column,
  Row,
  StatusBadge,
  Typography,
} from '../../../../components';

interface AuthorRowProps {
  author: Author;
  detail: string;
  menu: ReactNode;
}

export function AuthorRow({ author, detail, menu }: AuthorRowProps) {
  const { t } = useTranslation();
  return (
    <Row gap={10}>
      <Avatar name={author.displayName} />
      <Column fill gap={0}>
        <Row wrap gap={6}>
          <Typography variant="rowTitle">{author.displayName}</Typography>
          {author.isManager && (
            <StatusBadge tone="info" label={t('roles.manager')} />
          )}
        </Row>
        <Typography variant="caption">{detail}</Typography>
      </Column>
      {menu}
    </Row>
  );
}
