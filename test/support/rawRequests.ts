import {routes} from '@chalkmark/contract';
import {cloneDeep} from 'es-toolkit';
import {set} from 'es-toolkit/compat';
import {once} from 'node:events';
import {request as createHttpRequest} from 'node:http';
import {text} from 'node:stream/consumers';

/** Lists every value inside `value`, containers included, with its dotted path. */
function listNestedValues(value, parentPath = '') {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    {path: parentPath + key, value: child},
    ...listNestedValues(child, `${parentPath}${key}.`),
  ]);
}

export function listInputs({params, query, body}) {
  return listNestedValues({params, query, body}).filter(({path}) =>
    path.includes('.'),
  );
}

export function replaceValue(object, path, value) {
  return set(cloneDeep(object), path, value);
}

/** Sends a sample request with no validation. `rawBody`, if set, is sent in place of `body`. */
export async function sendRawRequest(serverUrl, request) {
  const {routeName, token, params, query, body, headers} = request;
  const {method, path} = routes[routeName];
  const rawBody = request.rawBody ?? JSON.stringify(body) ?? '';
  const pathname = path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  const httpRequest = createHttpRequest(serverUrl, {
    method,
    path: `${pathname}?${new URLSearchParams(query)}`,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(rawBody),
      ...headers,
    },
  });
  const [response] = await once(httpRequest.end(rawBody), 'response');
  const responseText = await text(response);
  return {
    status: response.statusCode,
    text: responseText,
    errorCode:
      response.statusCode === 200 ? undefined : JSON.parse(responseText).code,
  };
}
