export {handle, type Handler, type UploadedFile} from './handler';
export {signedUrl} from './signed-links';
