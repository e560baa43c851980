import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, type LinkInput } from '../../api';
import { householdLinkMutationOptions } from '../../api/sharedMutations';
import {
  Card,
  CodeField,
  Grid,
  HomeControlUnavailableMessage,
  ScrollScreen,
  SubmitButton,
  TextField,
  Typography,
} from '../../components';
import { useFormSubmit } from '../../hooks';
import type { ScreenProps } from '../../navigation/routeParams';
import { StepHeading } from './StepHeading';

export function HouseholdLinkScreen({ route }: ScreenProps<'HouseholdLink'>) {
  const { t } = useTranslation();
  const { complex } = route.params;
  const [linkHousehold] = api.useLinkHouseholdMutation(
    householdLinkMutationOptions,
  );
  const form = useForm<Omit<LinkInput, 'complexId'>>({
    defaultValues: { building: '', unit: '', registrationCode: '' },
  });
  const submitAction = useFormSubmit(form, values =>
    linkHousehold({ linkInput: { ...values, complexId: complex.id } }).unwrap(),
  );
  // The text keyboard, because an address can contain letters: 가동, B101호.
  const addressFieldProps = {
    control: form.control,
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <ScrollScreen
      footer={<SubmitButton label={t('link.submit')} action={submitAction} />}
    >
      <StepHeading
        stepNumber={2}
        title={t('link.addressTitle')}
        message={complex.name}
      />
      {!complex.homeControlAvailable && <HomeControlUnavailableMessage />}
      <Card>
        <Grid columnCount={2}>
          <TextField
            {...addressFieldProps}
            name="building"
            label={t('link.building')}
            placeholder={t('link.buildingExample')}
            onSubmitEditing={() => form.setFocus('unit')}
          />
          <TextField
            {...addressFieldProps}
            name="unit"
            label={t('link.unit')}
            placeholder={t('link.unitExample')}
            onSubmitEditing={() => form.setFocus('registrationCode')}
          />
        </Grid>
        <CodeField
          control={form.control}
          name="registrationCode"
          label={t('link.registrationCode')}
        />
        <Typography variant="detail">{t('link.codeHint')}</Typography>
      </Card>
    </ScrollScreen>
  );
}
