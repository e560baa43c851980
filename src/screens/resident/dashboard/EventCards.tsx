import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Dashboard } from '../../../api';
import { Card, Grid, IconDisc, Row, Typography } from '../../../components';
import { useColumnCount } from '../../../hooks';
import { featureAppearances } from '../../../utils/appearances';

type EventCardsProps = Pick<
  Dashboard,
  'waitingParcelCount' | 'visitors' | 'vehicleEntries'
>;

export function EventCards({
  waitingParcelCount,
  visitors,
  vehicleEntries,
}: EventCardsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allCards = [
    {
      featureKey: 'parcel',
      routeName: 'Parcels',
      itemCount: waitingParcelCount ?? undefined,
    },
    {
      featureKey: 'visitorImage',
      routeName: 'VisitorImages',
      itemCount: visitors?.unreadCount,
    },
    {
      featureKey: 'vehicleEntry',
      routeName: 'VehicleEntries',
      itemCount: vehicleEntries?.unreadCount,
    },
  ] as const;
  const cards = allCards.filter(card => card.itemCount !== undefined);
  const columnCount = useColumnCount(88, cards.length);

  if (cards.length === 0) {
    return null;
  }
  return (
    <Grid columnCount={columnCount} gap={8}>
      {cards.map(({ featureKey, routeName, itemCount = 0 }) => (
        <Card
          key={featureKey}
          accessibilityLabel={`${t(`dashboard.cards.${featureKey}`)} ${itemCount}`}
          onPress={() => navigation.navigate(routeName)}
          style={styles.card}
        >
          <Row wrap gap={0} style={styles.metricRow}>
            <IconDisc {...featureAppearances[featureKey]} />
            <Typography
              variant="metric"
              color={itemCount > 0 ? 'textPrimary' : 'textSecondary'}
            >
              {itemCount > 99 ? '99+' : itemCount}
            </Typography>
          </Row>
          <Typography variant="caption">
            {t(`dashboard.cards.${featureKey}`)}
          </Typography>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6, padding: 10 },
  metricRow: { justifyContent: 'space-between' },
});
