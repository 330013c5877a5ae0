import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { PhotoSize } from '../../lib/api/accountApi';
import type { PhotoSource } from '../../lib/sync/resolvePhotoUri';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export type PlaceholderContent = 'iconAndText' | 'icon' | 'none';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling' | 'onLoad'> {
  photo: PhotoSource;
  size: PhotoSize;
  accessibilityLabel: string;
  /** Shown while the photo is unavailable. */
  placeholderContent?: PlaceholderContent;
}

/**
 * Fills its parent with a photo, which it downloads on demand. The thumbnail replaces a full size that is unavailable;
 * `onLoad` is called for the requested size only.
 */
export function PhotoImage({
  photo,
  size,
  onLoad,
  placeholderContent = 'iconAndText',
  ...imageProps
}: PhotoImageProps): ReactNode {
  const styles = useStyles();
  const { data: requestedUri, isPending, isError } = usePhotoUri(photo, size);
  const { data: thumbnailUri } = usePhotoUri(photo, 'thumbnail');
  // An original serves as both sizes, so loading it as the thumbnail would skip `onLoad`.
  const uri = requestedUri ?? (photo.localUri ? null : thumbnailUri);

  if (uri) {
    // The file is already local; a disk cache would keep a copy outside the account's directory.
    return (
      <Image
        source={{ uri }}
        recyclingKey={photo.id}
        cachePolicy="memory"
        onLoad={requestedUri ? onLoad : undefined}
        style={styles.image}
        {...imageProps}
      />
    );
  }
  if (placeholderContent === 'none') return <View style={styles.placeholder} />;
  return (
    <View style={styles.placeholder}>
      <Icon name={isPending ? 'image-outline' : 'cloud-offline-outline'} size={24} color="mutedText" />
      {!isPending && placeholderContent === 'iconAndText' && (
        <Text variant="small" color="secondaryText" isCentered>
          {isError ? 'Not downloaded' : 'On another phone'}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  image: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inputBackground,
  },
}));
