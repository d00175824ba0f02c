import type { RouteCase } from '../routeTable/RouteCase';

const PATH_PARAMETER = /:(\w+)/g;
const QUOTED_PLACEHOLDER = /":(\w+)"/g;

function serialiseInput({ route, params, query = {}, body }: RouteCase) {
  const defaultParams = Object.fromEntries(
    [...route.matchAll(PATH_PARAMETER)].map(([placeholder, name]) => [name, placeholder]),
  );
  return JSON.stringify({ params: { ...defaultParams, ...params }, query, body });
}

/** Lists the names of the fixture's ids that a case sends, in the order path, query, body. */
export function listIdNames(routeCase: RouteCase) {
  return [...serialiseInput(routeCase).matchAll(QUOTED_PLACEHOLDER)]
    .map(([, name]) => name)
    .filter((name) => name.endsWith('Id'));
}

/** Replaces each placeholder of a case with its entry in `values`. */
export function buildRequest(routeCase: RouteCase, values: object) {
  const [method, path] = routeCase.route.split(' ');
  const inputJson = serialiseInput(routeCase).replace(QUOTED_PLACEHOLDER, (_match, name) =>
    JSON.stringify(values[name]),
  );
  return { method, path, file: routeCase.file, ...JSON.parse(inputJson) };
}

/** Leaves `%` as it is, so that a value can be a malformed percent-encoding. */
function encodeUrlValue(value: unknown) {
  return encodeURIComponent(toText(value).toWellFormed()).replaceAll('%25', '%');
}

function toText(value: unknown) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

/** A query or a multipart body repeats the name for each item of an array. */
function listTextFields(fields: object) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, toText(item)]));
}

/** Returns the supertest request. */
export function sendRequest(client, { method, path, params, query, body, file }) {
  const pathname = path.replace(PATH_PARAMETER, (_match, name) => encodeUrlValue(params[name]));
  const queryFields = listTextFields(query).map(
    ([name, text]) => `${name}=${encodeUrlValue(text)}`,
  );
  const request = client[method.toLowerCase()](`${pathname}?${queryFields.join('&')}`);
  if (!file) {
    return request.send(body);
  }

  for (const [name, text] of listTextFields(body)) {
    request.field(name, text);
  }
  return request.attach(file.fieldName, file.content, 'upload');
}
