import {SECOND_MS} from '@vanside/contract';
import {useImperativeHandle, useRef} from 'react';
import SignatureCanvas, {type SignatureViewRef} from 'react-native-signature-canvas';
import type {SignatureSurfaceProps, Stroke} from '@/shared/device';
import {withDeadline} from './deadline';

// The pad lives in a web view, whose messages can be dropped.
const READ_DEADLINE_MS = 5 * SECOND_MS;

const BARE_PAD = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {border: 0; box-shadow: none}
  .m-signature-pad--footer {display: none}`;

const strokesIn = (json: string) =>
  (JSON.parse(json) as {points: Stroke}[]).map(({points}) => points.map(({x, y}) => ({x, y})));

export function SignatureSurface({ref, onChange}: SignatureSurfaceProps) {
  const pad = useRef<SignatureViewRef>(null);
  const receivePicture = useRef<(uri: string) => void>(null);

  useImperativeHandle(ref, () => ({
    clear: () => pad.current?.clearSignature(),
    async read() {
      const picture = new Promise<string>(resolve => {
        receivePicture.current = resolve;
        pad.current?.readSignature();
      });
      const uri = await withDeadline(READ_DEADLINE_MS, picture);
      return {uri, name: 'signature.png', type: 'image/png'};
    },
  }));

  return (
    <SignatureCanvas
      ref={pad}
      webStyle={BARE_PAD}
      backgroundColor="white"
      minWidth={1.2}
      maxWidth={3}
      nestedScrollEnabled
      onEnd={() => pad.current?.getData()}
      onGetData={json => onChange(strokesIn(json))}
      onOK={uri => receivePicture.current?.(uri)}
      onClear={() => onChange([])}
      // When iOS kills the web view, the pad comes back blank and says only this.
      onLoadEnd={() => onChange([])}
    />
  );
}
