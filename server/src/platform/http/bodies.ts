import {promisify} from 'node:util';
import {MEGABYTE, limits, type Route} from '@vanside/contract';
import express, {type Request, type Response} from 'express';
import multer from 'multer';
import {invalid, tooLarge, wrongType} from '../errors';
import type {UploadedFile} from './handler';

/** Fills `request.body`, and answers the uploaded file if the route takes one. */
type BodyReader = (request: Request, response: Response) => Promise<UploadedFile | undefined>;

const pastLimit = (label: string, maxBytes: number) =>
  tooLarge(`${label} can be at most ${maxBytes / MEGABYTE} MB.`);

/** The status that Express and its parsers put on the errors that are the caller's doing. */
export const statusOf = (error: unknown) =>
  error instanceof Error && 'status' in error ? Number(error.status) : undefined;

function jsonReader(maxBytes: number): BodyReader {
  const parse = promisify(express.json({limit: maxBytes}));
  return async (request, response) => {
    await parse(request, response).catch((error: unknown) => {
      throw statusOf(error) === 413
        ? pastLimit('A request', maxBytes)
        : invalid("The request isn't valid JSON.");
    });
    const isUnread = request.body === undefined && Number(request.headers['content-length']) > 0;
    if (isUnread) throw wrongType('Send JSON, with the Content-Type application/json.');
    return undefined;
  };
}

/** React Native's FormData percent-encodes `filename`. Other clients may send a literal "%". */
function decodeFileName(fileName: string): string {
  try {
    return decodeURIComponent(fileName);
  } catch {
    return fileName;
  }
}

function uploadReader({maxBytes, label}: NonNullable<Route['upload']>): BodyReader {
  const parse = promisify(
    multer({
      defParamCharset: 'utf8',
      limits: {
        fileSize: maxBytes,
        files: 1,
        fields: 20,
        parts: 22,
        fieldNameSize: 100,
        fieldSize: 64 * 1024,
        fieldNestingDepth: 0,
        fieldArrayIndexLimit: 0,
      },
    }).single('file'),
  );
  const noFile = () =>
    invalid('Send one file as multipart form data, in the field "file".', 'file');

  return async (request, response) => {
    await parse(request, response).catch((error: unknown) => {
      const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
      throw isTooLarge ? pastLimit(label, maxBytes) : noFile();
    });
    if (!request.file) throw noFile();
    const name = decodeFileName(request.file.originalname).replaceAll('\0', '');
    return {name, content: request.file.buffer};
  };
}

export function bodyReaderFor({upload, body, access}: Route): BodyReader | undefined {
  if (upload) return uploadReader(upload);
  const isLinkBatch = typeof access === 'object' && 'scope' in access;
  return body && jsonReader(isLinkBatch ? limits.linkBatchBytes : limits.jsonBytes);
}
