export {handle, type Handler, type UploadedFile} from './handler';
export {buildSignedUrl} from './signed-links';
