import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {Keyboard, TextInput, View, type TextInputProps} from 'react-native';
import {FieldError} from '@/components/ui/field';
import {IconButton} from '@/components/ui/icon-button';
import {Text} from '@/components/ui/text';
import {useMaxFontSizeMultiplier, usePalette, useTheme, useTypeSize} from '@/components/ui/theme';
import {PhotoButton, PhotoCamera} from '@/entities/photo';
import type {ComposerState} from '../model/useComposer';

const MAX_LINE_COUNT = 5;
const VERTICAL_PADDING = 12;

function MessageInput(props: Pick<TextInputProps, 'placeholder' | 'value' | 'onChangeText'>) {
  const palette = usePalette();
  const typeSize = useTypeSize('body');
  return (
    <TextInput
      multiline
      aria-label="Message"
      {...props}
      placeholderTextColor={palette.muted}
      cursorColor={palette.action}
      keyboardAppearance={useTheme().scheme}
      maxFontSizeMultiplier={useMaxFontSizeMultiplier('body')}
      className="min-w-0 flex-1 rounded-[24px] border border-line px-4 focus:border-action"
      style={{
        ...typeSize,
        color: palette.ink,
        paddingVertical: VERTICAL_PADDING,
        maxHeight: MAX_LINE_COUNT * typeSize.lineHeight + 2 * VERTICAL_PADDING,
      }}
    />
  );
}

export function Composer({composer}: {composer: ComposerState}) {
  const {draft, validationError} = composer;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  // Typing collapses the two photo buttons into one, which widens the input.
  const showsPhotoButtons = draft.body === '' || isExpanded;

  function handleChangeText(body: string) {
    setIsExpanded(false);
    composer.setBody(body);
  }

  function openCamera() {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  return (
    <>
      {draft.photo && (
        <View className="-mr-2 flex-row items-center gap-3">
          <PhotoButton
            source={draft.photo}
            label="attached photo"
            className="h-16 w-16 rounded-control"
          />
          <Text variant="small" className="flex-1">
            Photo ready to send
          </Text>
          <IconButton icon={X} tone="muted" label="Remove photo" onPress={composer.removePhoto} />
        </View>
      )}
      {!!validationError && <FieldError message={validationError} />}
      <View className="-mr-2 flex-row items-end gap-2">
        {!draft.photo && (
          <View className="-ml-3.5 -mr-1.5 flex-row">
            {showsPhotoButtons ? (
              <>
                <IconButton icon={Camera} label="Take a photo" onPress={openCamera} />
                <IconButton icon={ImageIcon} label="Choose a photo" onPress={composer.pickPhoto} />
              </>
            ) : (
              <IconButton icon={Plus} label="Add a photo" onPress={() => setIsExpanded(true)} />
            )}
          </View>
        )}
        <MessageInput
          placeholder={draft.photo ? 'Add a caption' : 'Message'}
          value={draft.body}
          onChangeText={handleChangeText}
        />
        <IconButton
          variant="filled"
          icon={SendHorizontal}
          label="Send"
          disabled={!composer.canSend}
          onPress={composer.sendDraft}
        />
      </View>
      {isCameraOpen && (
        <PhotoCamera
          title="Photo for a message"
          reason="Vanside uses the camera to send a photo in a message."
          onPhoto={composer.attachPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}
