import {SIGNING_MEANING, type IssuedDocument} from '@vanside/contract';
import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Sheet} from '@/components/ui/sheet';
import {TextField} from '@/shared/ui/fields';
import {useSigning} from '../../model/useSigning';
import {SignaturePad} from './SignaturePad';

export function SigningSheet({document, onClose}: {document: IssuedDocument; onClose: () => void}) {
  const {padRef, ...signing} = useSigning(document.id);
  const [isDrawing, setIsDrawing] = useState(false);

  return (
    <Sheet
      open
      title="Sign with your finger"
      description={SIGNING_MEANING}
      onClose={onClose}
      dirty={signing.isDirty}
      dragContent={false}
      scrollEnabled={!isDrawing}
      footer={
        <>
          {!!signing.errorMessage && <Banner tone="danger" message={signing.errorMessage} />}
          <View className="flex-row gap-3">
            <Button
              variant="outline"
              label="Clear"
              className="flex-1"
              disabled={signing.isPadEmpty || signing.isSigning}
              onPress={signing.clearPad}
            />
            <Button
              label="Confirm"
              className="flex-[2]"
              disabled={!signing.canConfirm}
              busy={signing.isSigning}
              onPress={signing.submitSignature}
            />
          </View>
        </>
      }>
      <SignaturePad
        ref={padRef}
        signerName={document.driverName}
        disabled={signing.isSigning}
        onChange={signing.updateStrokes}
        onDrawingChange={setIsDrawing}
      />
      <TextField
        control={signing.control}
        name="comment"
        label="Your comment"
        hideLabel
        placeholder="Add your comment (optional)"
        multiline
        lines={2}
      />
    </Sheet>
  );
}
