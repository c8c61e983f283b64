import * as v from 'valibot';
import {
  idSchema,
  isoDateSchema,
  timestampSchema,
} from '../storage/fieldSchemas';
import { defineDocument, type Table } from '../storage/table';
import { textSchema, type LibraryText } from './bundleSchema';

const favoriteSchema = v.object({ textId: idSchema, savedAt: timestampSchema });

export const favorites: Table<v.InferOutput<typeof favoriteSchema>> = {
  name: 'favorites',
  loading: 'atLaunch',
  schema: favoriteSchema,
  getId: favorite => favorite.textId,
  merge: stored => stored,
};

/** Copies of the texts that user data refers to, read once a bundle withdraws them. */
export const retainedTexts: Table<LibraryText> = {
  name: 'retainedTexts',
  loading: 'onDemand',
  schema: textSchema,
  getId: text => text.id,
  merge: stored => stored,
};

const bundleChunkSchema = v.object({ id: idSchema, json: v.string() });

export const bundleChunks: Table<v.InferOutput<typeof bundleChunkSchema>> = {
  name: 'bundleChunks',
  loading: 'onDemand',
  schema: bundleChunkSchema,
  getId: chunk => chunk.id,
};

const bundleDownloadSchema = v.object({
  /** The version stored in `bundleChunks`; 0 if there is none. */
  version: v.number(),
  chunkCount: v.number(),
  /** The device date on which the server last answered. */
  checkedOn: v.nullable(isoDateSchema),
});

export const bundleDownload = defineDocument<
  v.InferOutput<typeof bundleDownloadSchema>
>({
  name: 'bundleDownload',
  schema: bundleDownloadSchema,
  defaultValue: { version: 0, chunkCount: 0, checkedOn: null },
});

export const LIBRARY_TABLES: Table[] = [
  favorites,
  retainedTexts,
  bundleDownload,
  bundleChunks,
];
