import {ITEM_LABELS, limits} from '@vanside/contract';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import {View} from 'react-native';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Chip, ChipRow} from '@/components/ui/chip';
import {Field} from '@/components/ui/field';
import {Input} from '@/components/ui/input';
import {PhotoButton, PhotoCamera} from '@/entities/photo';
import {usePermission} from '@/shared/lib';
import {useField} from '@/shared/ui/fields/useField';
import type {ChecklistEntry} from '../../model/form';
import {ITEM_GUIDE} from '../../model/guide';
import {useFaultPhotos} from '../../model/useFaultPhotos';

const CAMERA_REASON = 'A failed item needs a photo, so that dispatch can see what is wrong.';

export function FaultNote({control, item, index}: ChecklistEntry) {
  const {text, error, onChange, register} = useField(control, `items.${index}.note`);
  const withNote = (note: string) => (text.trim() ? `${text.trim()}, ${note.toLowerCase()}` : note);
  const offered = ITEM_GUIDE[item].commonNotes.filter(
    note =>
      !text.toLowerCase().includes(note.toLowerCase()) && withNote(note).length <= limits.noteChars,
  );

  return (
    <>
      <Input
        ref={register}
        hideLabel
        label={`${ITEM_LABELS[item]} note`}
        placeholder="What is wrong? Type, or tap below."
        multiline
        lines={2}
        maxLength={limits.noteChars}
        value={text}
        onChangeText={onChange}
        error={error}
      />
      <ChipRow wrap>
        {offered.map(note => (
          <Chip key={note} label={note} onPress={() => onChange(withNote(note))} />
        ))}
      </ChipRow>
    </>
  );
}

export function FaultPhotos({control, item, index}: ChecklistEntry) {
  const {photos, register, error, hasRoom, isShooting, setIsShooting, add, remove} = useFaultPhotos(
    control,
    index,
  );
  const cameraPermission = usePermission('camera');
  const isCameraDenied = cameraPermission.state === 'denied';
  const label = ITEM_LABELS[item];

  return (
    <Field hideLabel label={`${label} photos`} error={error} anchorRef={register}>
      <View className="flex-row flex-wrap gap-2.5">
        {photos.map((photo, photoIndex) => (
          <PhotoButton
            key={photo.storedName}
            source={photo}
            among={photos}
            label={`${label} photo ${photoIndex + 1}`}
            onRemove={remove}
            className="h-16 w-16 rounded-control"
          />
        ))}
        {hasRoom && (
          <Button
            variant="dashed"
            size="medium"
            icon={Camera}
            label="Add photo"
            aria-label={`Add photo of ${label.toLowerCase()}`}
            onPress={() => setIsShooting(true)}
            className={`min-h-16 grow ${error ? 'border-danger' : ''}`}
          />
        )}
      </View>
      {isCameraDenied && (
        <Banner
          tone="caution"
          icon={CameraOff}
          title="The camera is turned off"
          message={CAMERA_REASON}
          action={{label: 'Open settings', onPress: cameraPermission.openSettings}}
        />
      )}
      {isShooting && (
        <PhotoCamera
          title={label}
          reason={CAMERA_REASON}
          onPhoto={add}
          onClose={() => setIsShooting(false)}
        />
      )}
    </Field>
  );
}
