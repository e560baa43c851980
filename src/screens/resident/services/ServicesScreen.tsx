import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Grid,
  IconDisc,
  ScrollScreen,
  Typography,
} from '../../../components';
import { useAccount, useColumnCount } from '../../../hooks';
import {
  featureAppearances,
  type Appearance,
} from '../../../utils/appearances';

const services = [
  { featureKey: 'security', routeName: 'SecurityMode' },
  { featureKey: 'elevator', routeName: 'Elevator' },
  { featureKey: 'visitorCar', routeName: 'VisitorCars' },
  { featureKey: 'parcel', routeName: 'Parcels' },
  { featureKey: 'visitorImage', routeName: 'VisitorImages' },
  { featureKey: 'vehicleEntry', routeName: 'VehicleEntries' },
  { featureKey: 'energy', routeName: 'Energy' },
  { featureKey: 'emergency', routeName: 'Emergencies' },
] as const;

interface ServiceTileProps extends Appearance {
  title: string;
  description: string;
  onPress: () => void;
}

function ServiceTile({
  icon,
  tone,
  title,
  description,
  onPress,
}: ServiceTileProps) {
  return (
    <Card accessibilityLabel={title} onPress={onPress} style={styles.tile}>
      <IconDisc icon={icon} tone={tone} />
      <Column>
        <Typography variant="rowTitle">{title}</Typography>
        <Typography variant="caption">{description}</Typography>
      </Column>
    </Card>
  );
}

export function ServicesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { complex } = useAccount();
  const columnCount = useColumnCount(120, 2);
  return (
    <ScrollScreen>
      <Grid columnCount={columnCount}>
        {services
          .filter(({ featureKey }) => complex?.features.includes(featureKey))
          .map(({ featureKey, routeName }) => (
            <ServiceTile
              key={featureKey}
              {...featureAppearances[featureKey]}
              title={t(`features.${featureKey}`)}
              description={t(`featureDescriptions.${featureKey}`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        <ServiceTile
          icon="history"
          tone="brand"
          title={t('titles.ControlHistory')}
          description={t('history.description')}
          onPress={() => navigation.navigate('ControlHistory')}
        />
      </Grid>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
