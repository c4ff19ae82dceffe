import {newDocumentOn, type NewDocument} from '@vanside/contract';
import {getPlaceholderMessage} from './templates';

// The form keeps `goals` and `dueDate` while they are hidden, in case `kind` is switched back.
const omitHiddenFields = (values: NewDocument) =>
  values.kind === 'WriteUp' ? {...values, goals: null, dueDate: null} : values;

/** The contract's schema, plus a placeholder check, because an issued `body` is immutable. */
export const buildIssueFormSchema = (today: string) =>
  newDocumentOn(today)
    .transform(omitHiddenFields)
    .test('placeholders', ({body}, {createError}) => {
      const message = getPlaceholderMessage(body);
      return message ? createError({path: 'body', message}) : true;
    });
