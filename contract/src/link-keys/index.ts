import {object, type InferType} from 'yup';
import {
  LINK_SCOPES,
  STAFF,
  aString,
  anId,
  anInstant,
  choiceField,
  idParams,
  listField,
  listOf,
  oneOf,
  route,
  textField,
} from '../core';

export const MAX_ACTIVE_LINK_KEYS = 25;

const SCOPES_REQUIRED = 'Choose at least one thing that the key can do.';

export const linkKeyBody = object({
  name: textField('The name', 60).required('Name the system that will use this key.'),
  scopes: listField(
    choiceField('A scope', LINK_SCOPES).required(SCOPES_REQUIRED),
    LINK_SCOPES.length,
    'List each scope once.',
  )
    .typeError('The scopes must be a list.')
    .required(SCOPES_REQUIRED)
    .min(1, SCOPES_REQUIRED),
});
export type NewLinkKey = InferType<typeof linkKeyBody>;

const linkKeySchema = object({
  id: anId,
  name: aString,
  scopes: listOf(oneOf(LINK_SCOPES)),
  /** The last characters of the key, to identify it without revealing it. */
  keySuffix: aString,
  createdAt: anInstant,
  lastUsedAt: anInstant.nullable(),
});
export type LinkKey = InferType<typeof linkKeySchema>;

const createdLinkKeySchema = linkKeySchema.shape({key: aString});
export type CreatedLinkKey = InferType<typeof createdLinkKeySchema>;

export const linkKeyRoutes = {
  createLinkKey: route({
    method: 'POST',
    path: '/link-keys',
    summary: "Creates a key for an employer's system. Only this response contains the key",
    access: STAFF,
    body: linkKeyBody,
    status: 201,
    response: createdLinkKeySchema,
    topics: ['connections'],
  }),
  listLinkKeys: route({
    method: 'GET',
    path: '/link-keys',
    summary: "The fleet's active keys, newest first",
    access: STAFF,
    response: object({items: listOf(linkKeySchema)}),
    topics: ['connections'],
  }),
  revokeLinkKey: route({
    method: 'DELETE',
    path: '/link-keys/:id',
    summary: 'Revokes a key, with immediate effect',
    access: STAFF,
    params: idParams,
    topics: ['connections'],
  }),
};
