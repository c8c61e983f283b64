import { createServer } from 'node:http';

/** Starts an HTTP server on 127.0.0.1 whose `respond(response)` a test can replace. */
export async function startContentServer() {
  const server = createServer((_, response) => {
    contentServer.requestCount += 1;
    response.setHeader('Access-Control-Allow-Origin', '*');
    contentServer.respond(response);
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  const contentServer = {
    url: `http://127.0.0.1:${server.address().port}/bundle.json`,
    requestCount: 0,
    respond: response => response.writeHead(404).end(),
    publish(bundle) {
      contentServer.respond = response => response.end(JSON.stringify(bundle));
    },
    stop() {
      server.closeAllConnections();
      return new Promise(resolve => server.close(resolve));
    },
  };
  return contentServer;
}

export function createNextBundle(bundle, edit = () => {}) {
  const nextBundle = JSON.parse(JSON.stringify(bundle));
  nextBundle.version += 1;
  edit(nextBundle);
  return nextBundle;
}

/** Responses that fail in transport, although each carries the valid `bundle`. */
export function listFailingResponses(bundle, maxBytes) {
  const json = JSON.stringify(bundle);
  const oversizedJson = json + ' '.repeat(maxBytes);
  return Object.entries({
    'a response that stalls': response => response.write(json.slice(0, 1000)),
    'status 404': response => response.writeHead(404).end(json),
    'a dropped connection': response =>
      response.write(json.slice(0, 1000), () => response.destroy()),
    'a body over the size limit': response => response.end(oversizedJson),
    'a chunked body over the size limit': response =>
      response.write(oversizedJson, () => response.end()),
  });
}
