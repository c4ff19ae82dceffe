export {handle, type Handler} from './handler';
export {buildSignedUrl} from './signed-links';
