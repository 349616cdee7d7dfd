export const testBaseUrl = 'https://api.test';

class Reply {
  constructor(fields) {
    Object.assign(this, { status: 200, isFromApi: true }, fields);
  }
}

/** An API error reply. */
export const replyError = (status, code, fields) =>
  new Reply({ status, text: JSON.stringify({ code, message: code, fields }) });

/** A reply from something other than the API, such as a proxy or a Wi-Fi sign-in page. */
export const replyForeign = (status, text = '<html></html>') =>
  new Reply({ status, text, isFromApi: false });

/** A 200 whose Response has the given members, such as `body` or `arrayBuffer`. */
export const replyRaw = (members) => new Reply({ members });

/** A request that stays open until it is aborted. */
export const replyNever = () => new Promise(() => undefined);

/** A connection that drops after the handler has run. */
export const replyLost = () => Promise.reject(new TypeError('Network request failed'));

function parseBody(body) {
  if (body instanceof FormData) return Object.fromEntries(body.entries());
  return body === undefined ? undefined : JSON.parse(body);
}

/** Returns the path parameters, or null when `route`, as in 'GET /tasks/:id', does not match. */
function matchRoute(route, { method, path }) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function toReply(result) {
  if (result instanceof Reply) return result;
  return result === undefined
    ? new Reply({ status: 204 })
    : new Reply({ text: JSON.stringify(result) });
}

export function createFakeNetwork() {
  const routes = [];

  function findRoute(request) {
    const matches = routes.filter(({ route }) => matchRoute(route, request));
    const oneTimeRoute = matches.find(({ isOneTime }) => isOneTime);
    if (oneTimeRoute) routes.splice(routes.indexOf(oneTimeRoute), 1);
    // '/tasks/today' takes precedence over '/tasks/:id'.
    return oneTimeRoute ?? matches.findLast(({ route }) => !route.includes(':')) ?? matches.at(-1);
  }

  async function handleRequest(request) {
    const rejection = network.authorise(request);
    if (rejection) return rejection;
    const { route, handler } = findRoute(request) ?? {};
    if (!route) return replyError(404, 'not_found');
    request.params = matchRoute(route, request);
    return typeof handler === 'function' ? handler(request) : handler;
  }

  const network = {
    isOffline: false,
    /** Server time minus device time. */
    clockSkewMs: 0,
    /** The requests that reached the server, oldest first. */
    requests: [],
    /** Runs before the route. Returns a reply to reject the request. */
    authorise: (_request) => undefined,

    /** `handler` is a JSON value, a reply, or a function of the request that returns either. */
    on: (route, handler) => void routes.push({ route, handler }),
    /** Handles one request, ahead of `on`. Several calls apply in order. */
    once: (route, handler) => void routes.push({ route, handler, isOneTime: true }),
    getRequests: (route) => network.requests.filter((request) => matchRoute(route, request)),

    async fetch(url, { method = 'GET', headers = {}, body, signal } = {}) {
      if (network.isOffline || signal?.aborted) throw new TypeError('Network request failed');
      const [path, search] = url.slice(testBaseUrl.length).split('?');
      const query = Object.fromEntries(new URLSearchParams(search));
      const request = { method, path, query, headers, signal, body: parseBody(body) };
      network.requests.push(request);

      const aborted = new Promise((_resolve, reject) =>
        signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
      );
      const reply = toReply(await Promise.race([handleRequest(request), aborted]));
      const serverTime = String(Date.now() + network.clockSkewMs);
      return {
        status: reply.status,
        ok: reply.status < 300,
        headers: new Headers(reply.isFromApi ? { 'X-Server-Time': serverTime } : {}),
        text: async () => reply.text,
        ...reply.members,
      };
    },
  };
  return network;
}
