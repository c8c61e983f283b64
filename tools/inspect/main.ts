// Answers "what would the app show?": one JSON query per input line, one JSON answer per output line.
import { createInterface } from 'node:readline';
import * as v from 'valibot';
import { QUERY_HANDLERS } from './queryHandlers';

function describeError(error: unknown): string {
  return v.isValiError(error) ? v.summarize(error.issues) : String(error);
}

/** Resolves to the exit code. Stops at the first invalid query. */
async function answerQueries(topic: string): Promise<number> {
  const handleQuery = QUERY_HANDLERS.get(topic);
  if (!handleQuery) {
    const topics = [...QUERY_HANDLERS.keys()].join('|');
    console.error(`Usage: npm run -s inspect -- ${topics} < queries.jsonl`);
    return 2;
  }
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input: process.stdin })) {
      lineNumber += 1;
      if (line.trim() !== '') {
        console.log(JSON.stringify(await handleQuery(JSON.parse(line))));
      }
    }
    return 0;
  } catch (error) {
    console.error(
      `Query on line ${lineNumber} failed: ${describeError(error)}`,
    );
    process.stdin.destroy();
    return 1;
  }
}

answerQueries(process.argv[2]).then(exitCode => {
  process.exitCode = exitCode;
});
