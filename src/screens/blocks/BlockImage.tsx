import { createContext, useContext, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { radii } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

const DEFAULT_ASPECT_RATIO = 4 / 3;

export type RenderedImage = Extract<
  Schemas['RenderedBlock'],
  { type: 'image' }
>;

/** True inside a slide, where an image fits the space that it is given instead of setting its own height. */
export const FitImageContext = createContext(false);

/** Holds the image's space while `uri` is undefined, and when it fails to load. */
export function BlockImage({
  image: { alt, width, height },
  uri,
}: {
  image: RenderedImage;
  uri: string | undefined;
}) {
  const styles = useStyles(createStyles);
  const [failedUri, setFailedUri] = useState<string>();
  const isFitted = useContext(FitImageContext);
  const isLoadable = uri !== undefined && uri !== failedUri;
  const size = {
    aspectRatio: width && height ? width / height : DEFAULT_ASPECT_RATIO,
    maxWidth: width,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={alt || 'Image'}
      style={[
        styles.frame,
        isFitted ? styles.fitted : size,
        isFitted && isLoadable && styles.unframed,
      ]}
    >
      {isLoadable ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={32} color="controlBorder" />
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    fitted: { flex: 1, borderRadius: radii.checkbox },
    unframed: { borderRadius: 0, backgroundColor: 'transparent' },
    frame: {
      width: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.input,
      backgroundColor: colors.controlFill,
    },
  });
}
