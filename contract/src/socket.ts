import type {CoreClientFrames, CoreServerFrames, FrameOf} from './core';
import type {MessageClientFrames, MessageServerFrames} from './messages';
import type {NotificationServerFrames} from './notifications';

export type ServerFrames = CoreServerFrames & MessageServerFrames & NotificationServerFrames;
export type ServerFrame = FrameOf<ServerFrames>;

export type ClientFrames = CoreClientFrames & MessageClientFrames;
export type ClientFrame = FrameOf<ClientFrames>;
