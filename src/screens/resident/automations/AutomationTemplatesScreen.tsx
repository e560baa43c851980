import { useTranslation } from 'react-i18next';
import { ScrollScreen, Section } from '../../../components';
import type { ScreenProps } from '../../../navigation/routeParams';
import { TemplateList } from './TemplateList';

export function AutomationTemplatesScreen({
  navigation,
}: ScreenProps<'AutomationTemplates'>) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Section title={t('automations.templatesTitle')}>
        <TemplateList
          onSelect={params => navigation.replace('AutomationEditor', params)}
        />
      </Section>
    </ScrollScreen>
  );
}
