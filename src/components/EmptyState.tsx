import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '../utils/appearances';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Column gap={16} style={styles.container}>
      <IconDisc icon={icon} size={96} />
      <Column gap={6}>
        <Typography variant="heading" align="center">
          {title}
        </Typography>
        <Typography color="textSecondary" align="center">
          {message}
        </Typography>
      </Column>
      {action}
    </Column>
  );
}

export function NoSearchResults() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('query.noResultsTitle')}
      message={t('query.noResultsMessage')}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingVertical: 32,
    paddingHorizontal: 20,
  },
});
