export {announce, announceChange, hrAnd, only, staffAnd, wholeFleet, type Audience} from './events';
export type {FrameHandlers} from './frames';
