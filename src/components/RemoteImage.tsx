import { useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAppEnvironment, useIsOffline } from '../hooks';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';

interface RemoteImageProps {
  /** A signed URL from the API, or undefined if there is no image. */
  relativeUrl: string | undefined;
  label: string;
  resizeMode?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

export function RemoteImage({
  relativeUrl,
  label,
  resizeMode = 'cover',
  style,
}: RemoteImageProps) {
  const styles = useStyles();
  const { apiUrl } = useAppEnvironment();
  // A failed load is attempted again when the URL or the connection state changes.
  const attemptKey = `${useIsOffline()} ${relativeUrl}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {relativeUrl && failedAttemptKey !== attemptKey ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri: apiUrl + relativeUrl }}
          resizeMode={resizeMode}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-off-outline" size={28} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.inputBackground,
    },
  }),
);
