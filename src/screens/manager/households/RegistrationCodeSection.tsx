import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api, type HouseholdDetail } from '../../../api';
import { Card, Section, Typography, WriteButton } from '../../../components';
import { useConfirmedAction } from '../../../hooks';

export function RegistrationCodeSection({
  household,
}: {
  household: HouseholdDetail;
}) {
  const { t } = useTranslation();
  const [reissueRegistrationCode, { data: response }] =
    api.useReissueRegistrationCodeMutation();
  const reissueAction = useConfirmedAction(
    {
      title: t('households.reissueTitle'),
      message: t('households.reissueMessage'),
      confirmLabel: t('households.reissue'),
    },
    idempotencyHeader =>
      reissueRegistrationCode({
        ...idempotencyHeader,
        householdId: household.id,
      }).unwrap(),
  );
  return (
    <Section title={t('link.registrationCode')}>
      <Card>
        {response ? (
          <>
            <Typography
              selectable
              variant="metric"
              align="center"
              aria-live="polite"
              style={styles.registrationCode}
            >
              {response.registrationCode}
            </Typography>
            <Typography color="textSecondary" align="center">
              {t('households.codeShownOnce')}
            </Typography>
          </>
        ) : (
          <Typography color="textSecondary">
            {t(
              household.hasRegistrationCode
                ? 'households.codeValid'
                : 'households.codeMissing',
            )}
          </Typography>
        )}
        <WriteButton
          variant="tinted"
          icon="key-outline"
          label={t('households.reissue')}
          action={reissueAction}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  registrationCode: { letterSpacing: 6 },
});
