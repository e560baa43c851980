import { useTranslation } from 'react-i18next';
import { api, type HouseholdDetail } from '../../../api';
import {
  Card,
  MemberCard,
  QueryContent,
  ScrollScreen,
  Section,
  WriteButton,
} from '../../../components';
import { useConfirmedAction, useToast } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routeParams';
import { HouseholdTitleRow } from './HouseholdTitleRow';
import { RegistrationCodeSection } from './RegistrationCodeSection';

function OccupancyTerminationButton({
  household,
}: {
  household: HouseholdDetail;
}) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [terminateOccupancy] = api.useTerminateOccupancyMutation();
  const { id: householdId, building, unit, occupancyIndex } = household;
  const terminateAction = useConfirmedAction(
    {
      title: t('households.moveOutTitle', {
        address: t('household.address', { building, unit }),
      }),
      message: t('household.moveOutMessage'),
      confirmLabel: t('household.moveOut'),
      isDestructive: true,
    },
    async () => {
      await terminateOccupancy({
        householdId,
        body: { occupancyIndex },
      }).unwrap();
      showSuccess(t('households.movedOut'));
    },
  );
  return (
    <WriteButton
      variant="danger"
      icon="home-export-outline"
      label={t('household.moveOut')}
      action={terminateAction}
    />
  );
}

export function HouseholdDetailScreen({
  route,
}: ScreenProps<'HouseholdDetail'>) {
  const { t } = useTranslation();
  const query = api.useGetManagedHouseholdQuery(route.params);
  return (
    <ScrollScreen onRefresh={query.refetch}>
      <QueryContent query={query}>
        {household => (
          <>
            <Card>
              <HouseholdTitleRow household={household} />
            </Card>
            {/* Terminating an occupancy revokes the code, so the key discards one that is on screen. */}
            <RegistrationCodeSection
              key={household.occupancyIndex}
              household={household}
            />
            {household.members.length > 0 && (
              <Section title={t('titles.Members')}>
                {household.members.map(member => (
                  <MemberCard key={member.membershipId} member={member} />
                ))}
              </Section>
            )}
            <OccupancyTerminationButton household={household} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
