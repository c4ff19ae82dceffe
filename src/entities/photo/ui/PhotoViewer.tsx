import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {IconButton} from '@/components/ui/icon-button';
import {usePhotoUri, type PhotoSource} from '../model/usePhotoUri';
import {FullScreen} from './FullScreen';
import {Photo} from './Photo';
import {Zoomable} from './Zoomable';

export interface Album {
  photos: readonly PhotoSource[];
  first: number;
  onRemove?: (index: number) => void;
}

/** Shows the thumbnail, which is already on the phone, until the whole photo has come. */
function SharpestPhoto({source}: {source: PhotoSource}) {
  const size = usePhotoUri(source, 'full') ? 'full' : 'thumb';
  return <Photo source={source} label="Photo" size={size} fit="contain" className="flex-1" />;
}

export function PhotoViewer({photos, first, onRemove, onClose}: Album & {onClose: () => void}) {
  const [index, setIndex] = useState(first);
  const source = photos[index];
  const hasOthers = photos.length > 1;
  const turn = (step: number) => setIndex((index + step + photos.length) % photos.length);

  return (
    <FullScreen
      title={hasOthers ? `Photo ${index + 1} of ${photos.length}` : 'Photo'}
      onClose={onClose}>
      <Zoomable key={index} onSwipe={turn}>
        {!!source && <SharpestPhoto source={source} />}
      </Zoomable>
      <View className="min-h-[76px] flex-row items-center gap-3 px-5">
        {hasOthers && (
          <IconButton
            variant="tinted"
            icon={ChevronLeft}
            label="Previous photo"
            onPress={() => turn(-1)}
          />
        )}
        <View className="flex-1 items-center">
          {onRemove && (
            <Button
              variant="ghost"
              tone="danger"
              icon={Trash}
              label="Remove"
              onPress={() => {
                onRemove(index);
                onClose();
              }}
            />
          )}
        </View>
        {hasOthers && (
          <IconButton
            variant="tinted"
            icon={ChevronRight}
            label="Next photo"
            onPress={() => turn(1)}
          />
        )}
      </View>
    </FullScreen>
  );
}
