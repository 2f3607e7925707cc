import { pathOf, problemSchema, routes } from '@pindocket/contract';

/** Calls a server over HTTP by the contract's routes, and holds every answer to its schema. */
export function apiClient(origin, sessionHeaders = {}) {
  /** Gives `{status, body, headers}`, whatever the status. */
  async function send(route, { params, query = {}, body, key, headers } = {}) {
    const url = new URL(pathOf(route, params), origin);
    for (const [name, value] of Object.entries(query)) {
      if (value === undefined || value === null) continue;
      url.searchParams.set(name, typeof value === 'object' ? JSON.stringify(value) : String(value));
    }
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url, {
      method: route.method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...sessionHeaders,
        ...(isJson && { 'content-type': 'application/json' }),
        ...(key && { 'idempotency-key': key }),
        ...headers,
      },
    });
    const answer = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    if (response.status >= 400) problemSchema.parse(answer);
    if (response.status === 200) route.response?.parse(answer);
    return { status: response.status, body: answer, headers: response.headers };
  }

  /** Gives the body of a success, and throws on anything else. */
  async function ok(route, input) {
    const { status, body } = await send(route, input);
    if (status >= 300) throw new Error(`${route.method} ${route.path}: ${status} ${body.message}`);
    return body;
  }

  return {
    headers: sessionHeaders,
    send,
    ok,
    create: async (id, values) =>
      (await ok(routes.createItem, { params: { id }, body: { values } })).item,
    list: async (id, query) => (await ok(routes.listItems, { params: { id }, query })).items,
    details: (id) => ok(routes.getItem, { params: { id } }),
    save: ({ id, version }, values, key) =>
      send(routes.saveItem, { params: { id }, body: { version, values }, key }),
    act: ({ id, version }, actionId, inputs, key) =>
      send(routes.runAction, { params: { id, actionId }, body: { version, inputs }, key }),
  };
}
