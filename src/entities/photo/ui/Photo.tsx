import type {PhotoSize} from '@vanside/contract';
import ImageOff from 'lucide-react-native/icons/image-off';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '@/components/ui/icon';
import {Spinner} from '@/components/ui/spinner';
import {usePhotoUri, type PhotoSource} from '../model/usePhotoUri';

export interface PhotoProps {
  source: PhotoSource;
  label: string;
  size?: PhotoSize;
  fit?: 'cover' | 'contain';
  /** Keeps the previous image visible while a new `source` loads. */
  keepPrevious?: boolean;
  /** Gives its size and corners. */
  className: string;
}

export function Photo({
  source,
  label,
  size = 'thumb',
  fit = 'cover',
  keepPrevious,
  className,
}: PhotoProps) {
  const uri = usePhotoUri(source, size, {keepPrevious});
  const background = fit === 'cover' ? 'bg-line' : '';

  return (
    <View
      accessible
      role="img"
      aria-label={uri === null ? `${label}, not loaded` : label}
      aria-busy={uri === undefined}
      className={`overflow-hidden ${background} ${className}`}>
      <View aria-hidden className="flex-1 items-center justify-center">
        {uri === undefined && <Spinner tone="muted" />}
        {uri === null && <Icon as={ImageOff} tone="muted" />}
        {!!uri && (
          <Image source={{uri}} resizeMode={fit} fadeDuration={0} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </View>
  );
}
