import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import {
  Card,
  QueryContent,
  ScrollScreen,
  Typography,
} from '../../../components';
import { useLocale } from '../../../hooks';

export function ConsentDocumentScreen() {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = api.useGetConsentDocumentQuery();
  return (
    <ScrollScreen onRefresh={query.refetch}>
      <QueryContent query={query}>
        {({ terms, privacy, version }) => (
          <>
            <Card>
              <Typography selectable>{terms[locale].trim()}</Typography>
            </Card>
            <Card>
              <Typography selectable>{privacy[locale].trim()}</Typography>
            </Card>
            <Typography variant="caption">
              {t('consent.version', { version })}
            </Typography>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
