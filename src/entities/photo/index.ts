export type {PhotoSource} from './model/usePhotoUri';
export {Photo} from './ui/Photo';
export {PhotoButton} from './ui/PhotoButton';
export {PhotoCamera} from './ui/PhotoCamera';
