import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SignedImage } from '../api';
import { radii } from '../theme';
import { Grid } from './Grid';
import { RemoteImage } from './RemoteImage';
import { Touchable } from './Touchable';

export function ThumbnailGrid({ images }: { images: SignedImage[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (images.length === 0) {
    return null;
  }
  return (
    <Grid
      columnCount={images.length === 4 ? 2 : Math.min(images.length, 3)}
      gap={6}
    >
      {images.map((image, index) => {
        const label = t('images.position', {
          position: index + 1,
          total: images.length,
        });
        return (
          <Touchable
            key={image.id}
            aria-label={label}
            onPress={() =>
              navigation.navigate('ImageViewer', {
                images,
                initialIndex: index,
              })
            }
          >
            <RemoteImage
              relativeUrl={image.thumbnailUrl}
              label={label}
              style={images.length === 1 ? styles.wide : styles.square}
            />
          </Touchable>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1, borderRadius: radii.field },
  wide: { aspectRatio: 16 / 10, borderRadius: radii.field },
});
