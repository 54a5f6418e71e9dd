import { promisify } from 'node:util';
import { LIMITS, Refusal } from '@repfellow/contract';
import express, { type Request, type Response } from 'express';
import multer from 'multer';

export const readJson = promisify(
  express.json({ limit: LIMITS.jsonBodyBytes })
);

const readForm = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: LIMITS.photoBytes,
      files: 1,
      fields: 8,
      fieldSize: 200,
      // A name like a[4294967294] makes an array that takes minutes to walk.
      fieldNestingDepth: 0,
    },
  }).single('file')
);

/** Reads a multipart form's fields into `req.body`, and gives its file. */
export async function readUpload(
  req: Request,
  res: Response
): Promise<{ name: string; bytes: Buffer }> {
  try {
    await readForm(req, res);
  } catch (error) {
    throw error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
      ? new Refusal(
          'too_large',
          `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`
        )
      : Refusal.ofField(
          'file',
          'The upload is cut off, or is not a form with one photo.'
        );
  }
  if (!req.file) throw Refusal.ofField('file', 'Attach a JPEG or PNG photo.');
  return { name: req.file.originalname, bytes: req.file.buffer };
}
