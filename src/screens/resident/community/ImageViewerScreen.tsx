import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  ActionBar,
  Column,
  IconButton,
  RemoteImage,
  Row,
  Typography,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/routeParams';

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>) {
  const { t } = useTranslation();
  const { images, initialIndex, caption } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const label =
    caption ??
    t('images.position', { position: index + 1, total: images.length });
  const hasSeveralImages = images.length > 1;
  return (
    <>
      <ScrollView
        key={index}
        maximumZoomScale={4}
        contentContainerStyle={styles.image}
      >
        <RemoteImage
          relativeUrl={images[index]?.url}
          label={label}
          resizeMode="contain"
          style={styles.image}
        />
      </ScrollView>
      <ActionBar>
        <Row>
          {hasSeveralImages && (
            <IconButton
              hasBackground
              icon="chevron-left"
              label={t('images.previous')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <Column fill>
            <Typography variant="rowTitle" align="center">
              {label}
            </Typography>
          </Column>
          {hasSeveralImages && (
            <IconButton
              hasBackground
              icon="chevron-right"
              label={t('images.next')}
              disabled={index === images.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          )}
        </Row>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  image: { flexGrow: 1 },
});
