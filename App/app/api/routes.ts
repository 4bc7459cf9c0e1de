import {
  API,
  type Api,
  type Page,
  type Route,
  type RouteAnswer,
  type RouteInput,
  type RouteName,
  urlOf,
} from '@haulbook/data';

export type Input<Name extends RouteName> = RouteInput<Api[Name]> & object;
export type Answer<Name extends RouteName> = RouteAnswer<Api[Name]>;

type RoutesLike<Shape> = {
  [Name in RouteName]: Api[Name] extends Shape ? Name : never;
}[RouteName];

export type FileRoute = RoutesLike<{ response: string }>;
export type JsonRoute = Exclude<RouteName, FileRoute>;
export type ReadRoute = Exclude<RoutesLike<{ method: 'GET' }>, FileRoute>;
export type ListRoute = {
  [Name in ReadRoute]: Answer<Name> extends Page<object> ? Name : never;
}[ReadRoute];

export type ItemOf<Name extends ListRoute> =
  Answer<Name> extends Page<infer Item> ? Item : never;

/** Any route's input, for the code that serves them all. */
export interface AnyInput {
  id?: string;
  query?: object;
  body?: unknown;
}

export const routeOf = (name: RouteName): Route => API[name];

/** A query's parameters in one order, without those left empty. */
export const parametersOf = ({ query = {} }: AnyInput) =>
  Object.entries(query)
    .filter(([, value]) => (value ?? '') !== '')
    .sort(([a], [b]) => (a < b ? -1 : 1));

export const addressOf = (name: RouteName, input: AnyInput) =>
  urlOf(routeOf(name), {
    id: input.id,
    query: Object.fromEntries(parametersOf(input)),
  });

/** `/shipments`, for every route under it. */
export const collectionOf = (name: RouteName) =>
  `/${routeOf(name).path.split('/')[1]}`;

/** The route that reads the kind of record that a write answers with. */
export const readerOf = (write: RouteName) =>
  (Object.keys(API) as RouteName[]).find(name => {
    const { method, path, response } = routeOf(name);
    return (
      method === 'GET' &&
      path.endsWith('/:id') &&
      response === routeOf(write).response
    );
  });
