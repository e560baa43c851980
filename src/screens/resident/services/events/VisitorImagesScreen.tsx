import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HouseholdEvent } from '../../../../api';
import {
  Card,
  Column,
  EmptyState,
  PagedList,
  RemoteImage,
  StatusBadge,
  Typography,
} from '../../../../components';
import { useFormatters } from '../../../../hooks';
import { radii, spacing } from '../../../../theme';
import { featureAppearances } from '../../../../utils/appearances';
import { joinDetails } from '../../../../utils/text';
import { useEventPages } from './useEventPages';

function VisitorCard({ event }: { event: HouseholdEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { image, payload } = event;
  const locationText =
    payload.type === 'visitor' && t(`events.locations.${payload.location}`);
  const caption = joinDetails([locationText, formatDateTime(event.at)]);

  return (
    <Card
      style={styles.card}
      accessibilityLabel={caption}
      onPress={
        image
          ? () =>
              navigation.navigate('ImageViewer', {
                images: [image],
                initialIndex: 0,
                caption,
              })
          : undefined
      }
    >
      <View>
        <RemoteImage
          relativeUrl={image?.thumbnailUrl}
          label={caption}
          style={styles.image}
        />
        {!event.read && (
          <View style={styles.badge}>
            <StatusBadge tone="info" label={t('common.unread')} />
          </View>
        )}
      </View>
      <Column style={styles.caption}>
        <Typography variant="rowTitle">{locationText}</Typography>
        <Typography variant="caption">
          {joinDetails([
            formatDateTime(event.at),
            !image && t('events.noImage'),
          ])}
        </Typography>
      </Column>
    </Card>
  );
}

export function VisitorImagesScreen() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useEventPages('visitor')}
      numColumns={2}
      emptyState={
        <EmptyState
          icon={featureAppearances.visitorImage.icon}
          title={t('events.visitor.emptyTitle')}
          message={t('events.visitor.emptyMessage')}
        />
      }
      renderItem={(event, index) => (
        <View style={index % 2 === 0 ? styles.leftCell : styles.rightCell}>
          <VisitorCard event={event} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  leftCell: { width: '50%', paddingRight: spacing.card / 2 },
  rightCell: { width: '50%', paddingLeft: spacing.card / 2 },
  card: { flexGrow: 1, gap: 0, padding: 6 },
  image: { aspectRatio: 4 / 3, borderRadius: radii.field },
  caption: { padding: 8 },
  badge: { position: 'absolute', bottom: 6, left: 6 },
});
