import { useTranslation } from 'react-i18next';
import { api } from '../../../../api';
import { useAccount, useLocale } from '../../../../hooks';

export interface FaqEntry {
  question: string;
  explanation: string;
  listItems?: { name: string; description: string }[];
}

const fixedEntryKeys = [
  'availability',
  'registrationCode',
  'family',
  'noResponse',
  'gasValve',
  'automations',
  'notifications',
  'visitorCars',
  'votes',
  'privacy',
  'moveOut',
] as const;

export function useFaqEntries(): FaqEntry[] {
  const { t } = useTranslation();
  const locale = useLocale();
  const { complex } = useAccount();
  const { currentData: drivers } = api.useListApplianceDriversQuery();
  const featureKeys = complex?.homeControlAvailable ? complex.features : [];

  return [
    {
      question: t('faq.appliances.question'),
      explanation: t(
        drivers
          ? 'faq.appliances.explanation'
          : 'faq.appliances.listUnavailable',
      ),
      listItems: drivers?.map(({ name, capabilities }) => ({
        name: name[locale],
        description: capabilities.map(({ label }) => label[locale]).join(', '),
      })),
    },
    {
      question: t('faq.services.question'),
      explanation: t(
        featureKeys.length > 0
          ? 'faq.services.explanation'
          : 'faq.services.communityOnly',
      ),
      listItems: featureKeys.map(key => ({
        name: t(`features.${key}`),
        description: t(`featureDescriptions.${key}`),
      })),
    },
    ...fixedEntryKeys.map(key => ({
      question: t(`faq.${key}.question`),
      explanation: t(`faq.${key}.explanation`),
    })),
  ];
}
