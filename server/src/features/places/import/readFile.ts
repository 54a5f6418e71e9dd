import { readFile } from 'node:fs/promises';

import { OperatorProblem } from '../../../settings';
import { readJson } from './readJson';
import { readTable } from './readTable';
import type { FileRecord } from './records';

const CAUSES: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'It is a folder.',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'It is not UTF-8 text. From a spreadsheet, save it as "CSV UTF-8".',
};

export function readRecords(text: string): FileRecord[] {
  const opening = text.trimStart().charAt(0);
  if (opening === '') throw new OperatorProblem('It is empty.');
  if (opening === '<')
    throw new OperatorProblem(
      'It is XML or a web page. Begin an Overpass query with [out:json].'
    );

  const records = '{['.includes(opening) ? readJson(text) : readTable(text);
  if (records.length === 0) throw new OperatorProblem('It has no records.');
  return records;
}

/** The format is told from the content, since a download's name says little. */
export async function readGymFile(path: string): Promise<FileRecord[]> {
  try {
    return readRecords(
      new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path))
    );
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new OperatorProblem(
      `Nothing was imported from ${path}. ${CAUSES[code] ?? message}`
    );
  }
}
