import {useImperativeHandle, useRef, type PointerEvent} from 'react';
import type {SignatureSurfaceProps, Stroke} from '@/shared/device';
import {fillParent} from './surface-style';

const SHARPNESS = 2;

function paint(canvas: HTMLCanvasElement, strokes: Stroke[]) {
  canvas.width = canvas.clientWidth * SHARPNESS;
  canvas.height = canvas.clientHeight * SHARPNESS;
  const pen = canvas.getContext('2d');
  if (!pen) return;
  Object.assign(pen, {fillStyle: '#fff', lineWidth: 2.5, lineCap: 'round', lineJoin: 'round'});
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.scale(SHARPNESS, SHARPNESS);
  for (const stroke of strokes) {
    pen.beginPath();
    for (const {x, y} of stroke) pen.lineTo(x, y);
    pen.stroke();
  }
}

export function SignatureSurface({ref, onChange}: SignatureSurfaceProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const strokes = useRef<Stroke[]>([]);

  useImperativeHandle(ref, () => ({
    clear() {
      strokes.current = [];
      if (canvas.current) paint(canvas.current, []);
      onChange([]);
    },
    async read() {
      if (!canvas.current) throw new Error('The pad is closed.');
      return {uri: canvas.current.toDataURL(), name: 'signature.png', type: 'image/png'};
    },
  }));

  function extendStroke({currentTarget, pointerId, nativeEvent}: PointerEvent<HTMLCanvasElement>) {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    strokes.current.at(-1)?.push({x: nativeEvent.offsetX, y: nativeEvent.offsetY});
    paint(currentTarget, strokes.current);
  }

  function beginStroke(event: PointerEvent<HTMLCanvasElement>) {
    event.currentTarget.setPointerCapture(event.pointerId);
    strokes.current = [...strokes.current, []];
    extendStroke(event);
  }

  return (
    <canvas
      ref={canvas}
      data-testid="signature-surface"
      style={{...fillParent, background: '#fff', cursor: 'crosshair', touchAction: 'none'}}
      onPointerDown={beginStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={() => onChange(strokes.current)}
    />
  );
}
