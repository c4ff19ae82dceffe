import {DOCUMENT_KIND_NAMES} from '@vanside/contract';

/** Abbreviated `DOCUMENT_KIND_NAMES`, for list rows and segmented controls. */
export const SHORT_KIND_LABELS = {...DOCUMENT_KIND_NAMES, CorrectiveAction: 'Action plan'};
