import { useTranslation } from 'react-i18next';
import { IconDisc, ListRow, RowGroup } from '../../../components';
import { useDashboardField } from '../../../hooks';
import type { StackRouteParams } from '../../../navigation/routeParams';
import { buildTemplates } from './templates';

export function TemplateList({
  onSelect,
}: {
  onSelect: (params: StackRouteParams['AutomationEditor']) => void;
}) {
  const { t } = useTranslation();
  const templates = buildTemplates(
    useDashboardField('devices') ?? [],
    Boolean(useDashboardField('security')),
  );
  return (
    <RowGroup>
      {templates.map(
        ({ key, icon, tone, conditions, actions, omittedActionCount }) => {
          const name = t(`automations.templates.${key}.name`);
          return (
            <ListRow
              key={key}
              leading={<IconDisc icon={icon} tone={tone} />}
              title={name}
              subtitle={t(`automations.templates.${key}.description`)}
              onPress={() =>
                onSelect({
                  initialValues: { name, conditions, actions },
                  omittedActionCount,
                })
              }
            />
          );
        },
      )}
      <ListRow
        leading={<IconDisc icon="plus" tone="success" />}
        title={t('automations.templates.blank.name')}
        subtitle={t('automations.templates.blank.description')}
        onPress={() =>
          onSelect({ initialValues: { name: '', conditions: [], actions: [] } })
        }
      />
    </RowGroup>
  );
}
