import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HouseholdMember } from '../api';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { StatusBadge } from './StatusBadge';
import { TitleRow } from './TitleRow';

export function MemberCard({
  member,
  children,
}: {
  member: HouseholdMember;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <TitleRow
        leading={<Avatar name={member.displayName} />}
        titleVariant="rowTitle"
        title={member.displayName}
        subtitle={member.maskedEmail}
        trailing={
          <>
            {member.isHead && <StatusBadge label={t('roles.head')} />}
            {member.isPending && (
              <StatusBadge tone="warning" label={t('roles.pending')} />
            )}
          </>
        }
      />
      {children}
    </Card>
  );
}
