export {announce, announceChange, hrAnd, only, staffAnd, wholeFleet, type Audience} from './events';
export type {FrameCall, FrameHandlers} from './frames';
