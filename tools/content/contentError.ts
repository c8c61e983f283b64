/** Mistakes in the source files, as opposed to a defect of the build itself. */
export class ContentError extends Error {
  readonly messages: string[];

  constructor(...messages: string[]) {
    super(messages.join('\n'));
    this.messages = messages;
  }
}

/** Joins a file, an entry, a field and a cause, omitting the empty ones. */
export function formatMessage(...parts: string[]): string {
  return parts.filter(part => part !== '').join(': ');
}

/** Runs `task` and prefixes each of its content errors with `location`. */
export function withLocation<Result>(
  location: string,
  task: () => Result,
): Result {
  try {
    return task();
  } catch (error) {
    if (error instanceof ContentError) {
      throw new ContentError(
        ...error.messages.map(message => formatMessage(location, message)),
      );
    }
    throw error;
  }
}

/** Like `Array.map`, but throws the content errors of all items together. */
export function mapCollectingErrors<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
): Result[] {
  const results: Result[] = [];
  const messages: string[] = [];
  for (const [index, item] of items.entries()) {
    try {
      results.push(convert(item, index));
    } catch (error) {
      if (!(error instanceof ContentError)) {
        throw error;
      }
      messages.push(...error.messages);
    }
  }
  if (messages.length > 0) {
    throw new ContentError(...messages);
  }
  return results;
}
