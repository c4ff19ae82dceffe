import type {Ref} from 'react';
import type {LocalFile} from './storage';

// Each surface fills its parent and draws no controls: those are shared UI.

export interface CameraHandle {
  /** A temporary JPEG. */
  capture(): Promise<LocalFile>;
}

export interface CameraSurfaceProps {
  ref: Ref<CameraHandle>;
  active: boolean;
  torch: boolean;
  onReady(camera: {hasTorch: boolean}): void;
  onError(): void;
}

export interface SignatureHandle {
  clear(): void;
  /** Dark ink on white, as a PNG. */
  read(): Promise<LocalFile>;
}

export type Stroke = {x: number; y: number}[];

export interface SignatureSurfaceProps {
  ref: Ref<SignatureHandle>;
  /** All that is on the pad after each stroke; empty once the pad is cleared or reloads. */
  onChange(strokes: Stroke[]): void;
}

export interface VideoHandle {
  seek(seconds: number): void;
}

export interface VideoSurfaceProps {
  ref: Ref<VideoHandle>;
  uri: string;
  paused: boolean;
  rate: number;
  onLoad(durationSeconds: number): void;
  onProgress(seconds: number): void;
  onBuffering(buffering: boolean): void;
  onEnd(): void;
  onError(): void;
}
