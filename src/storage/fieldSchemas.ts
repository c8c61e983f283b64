import * as v from 'valibot';
import { isIsoDate } from '../time/isoDate';

export const idSchema = v.pipe(v.string(), v.regex(/^[a-z\d][\w:.-]{0,99}$/i));

export const isoDateSchema = v.pipe(v.string(), v.check(isIsoDate));

/** An instant, normalized by `toISOString` so that timestamps sort as text. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  // isoTimestamp also accepts forms that Date.parse does not, such as the offset "+03".
  v.check(timestamp => !Number.isNaN(Date.parse(timestamp))),
  v.transform(timestamp => new Date(timestamp).toISOString()),
);
