import {useState} from 'react';
import {Pressable} from '@/components/ui/pressable';
import type {PhotoSource} from '../model/usePhotoUri';
import {Photo, type PhotoProps} from './Photo';
import {PhotoViewer, type Album} from './PhotoViewer';

interface PhotoButtonProps extends PhotoProps {
  /** The photos that the full-screen view pages through, this one included. */
  among?: readonly PhotoSource[];
  /** Adds Remove to the full-screen view. */
  onRemove?: (index: number) => void;
  onLongPress?: () => void;
}

/** A photo that opens on the full screen. */
export function PhotoButton({among, onRemove, onLongPress, ...photo}: PhotoButtonProps) {
  // What was opened is held as it was, since a list may give this row to another item meanwhile.
  const [album, setAlbum] = useState<Album>();
  const photos = among ?? [photo.source];

  return (
    <>
      <Pressable
        aria-label={`View ${photo.label}`}
        onLongPress={onLongPress}
        onPress={() => setAlbum({photos, first: photos.indexOf(photo.source), onRemove})}>
        <Photo {...photo} />
      </Pressable>
      {album && <PhotoViewer {...album} onClose={() => setAlbum(undefined)} />}
    </>
  );
}
