import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, sizes } from '../constants/theme';
import { Icon } from './Icon';

type Props = { uri: string; width: DimensionValue; height: number };

export function Photo({ uri, ...size }: Props): ReactNode {
  const [missingUri, setMissingUri] = useState<string | null>(null);
  if (uri === missingUri) {
    return (
      <View
        accessible
        role="img"
        aria-label="This photo is not on this phone"
        style={[styles.photo, styles.missing, size]}
      >
        <Icon icon="image-outline" />
      </View>
    );
  }
  return (
    // A disk cache would keep a copy after the photo is deleted.
    <Image
      accessible
      accessibilityLabel="Meal photo"
      source={{ uri }}
      cachePolicy="memory"
      onError={() => setMissingUri(uri)}
      style={[styles.photo, size]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: sizes.radius, backgroundColor: colors.background },
  missing: { alignItems: 'center', justifyContent: 'center' },
});
