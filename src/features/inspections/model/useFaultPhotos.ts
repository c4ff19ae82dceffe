import {limits} from '@vanside/contract';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useSession} from '@/shared/auth';
import type {LocalFile} from '@/shared/device';
import type {InspectionControl} from './form';

export function useFaultPhotos(control: InspectionControl, index: number) {
  const {files} = useSession();
  const [isShooting, setIsShooting] = useState(false);
  const {field, fieldState} = useController({control, name: `items.${index}.photos`});
  const {value: photos, onChange, ref: register} = field;

  return {
    photos,
    register,
    error: fieldState.error?.message,
    hasRoom: photos.length < limits.photosPerInspectionItem,
    isShooting,
    setIsShooting,
    add: async (shot: LocalFile) => onChange([...photos, await files.keep(shot)]),
    remove(place: number) {
      const removed = photos[place];
      onChange(photos.filter(photo => photo !== removed));
      if (removed) files.remove(removed).catch(() => {});
    },
  };
}
