import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { mediaUri } from '@/api/address';
import { classes } from '@/lib/classes';
import { Icon, type IconName } from './Icon';

interface Props extends Pick<ViewProps, 'className' | 'style'> {
  /** A media URL from the server, or a file on the device. */
  uri: string | null | undefined;
  /** Leave it out where the text beside the picture says what it shows. */
  label?: string;
  fit?: 'cover' | 'contain';
  fallbackIcon?: IconName;
  /** Badges drawn over the picture. */
  children?: ReactNode;
}

export function Picture({
  uri,
  label = '',
  fit = 'cover',
  fallbackIcon = 'image',
  className,
  style,
  children,
}: Props): ReactElement {
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View className={classes('items-center justify-center overflow-hidden bg-chip', className)} style={style}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri: mediaUri(uri) }}
          recyclingKey={uri}
          contentFit={fit}
          accessible={label !== ''}
          accessibilityLabel={label}
          alt={label}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fallbackIcon} color="secondary" />
      )}
      {children}
    </View>
  );
}
