import { saveRows, type WriteThunk } from '../storage/write';
import { selectTextById } from './selectors';
import { retainedTexts } from './tables';

/**
 * Stores a copy of the text, so that it still opens after a download or an app
 * update withdraws it. Dispatch it before saving data that refers to `textId`.
 */
export function retainText(textId: string): WriteThunk {
  return async (dispatch, getState) => {
    const text = selectTextById(getState(), textId);
    return text ? dispatch(saveRows(retainedTexts, [text])) : true;
  };
}
