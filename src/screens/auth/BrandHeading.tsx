import { Image, StyleSheet } from 'react-native';
import logo from '../../assets/images/logo.png';
import { Column, Typography } from '../../components';

export function BrandHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <Column gap={6} style={styles.container}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <Typography role="heading" variant="metric" align="center">
        {title}
      </Typography>
      <Typography color="textSecondary" align="center">
        {message}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: 8 },
  logo: { width: 64, height: 64, marginBottom: 8 },
});
