import type { z } from 'zod';
import type { CallableDefinition } from '../../../common/callables/defineCallable';
import { AppError } from '../../../common/errors';
import type { AuthService, AuthUser, DeviceCredential } from '../../../services/AuthService';
import type { CollectionQuery, Database, QueryCursor } from '../../../services/Database';
import type { FunctionCaller } from '../../../services/FunctionCaller';

type Fields = Record<string, any>;

const FILTER_OPERATORS = {
  '==': (left: any, right: any) => left === right,
  '<': (left: any, right: any) => left < right,
  '>=': (left: any, right: any) => left >= right,
  'array-contains': (left: any, right: any) => left.includes(right),
};

function compareCursors(first: QueryCursor, second: QueryCursor) {
  const index = first.findIndex((value, valueIndex) => value !== second[valueIndex]);
  if (index === -1) return 0;
  return first[index] > second[index] ? -1 : 1;
}

/** Firestore documents in memory, without rules. Listeners get nothing while `isOnline` is false. */
export function createFakeDatabase(isOnline: () => boolean) {
  const documents = new Map<string, Fields>();
  const listeners = new Set<() => void>();

  function notifyListeners() {
    if (isOnline()) for (const listener of [...listeners]) listener();
  }

  function addListener(listener: () => void) {
    listeners.add(listener);
    void Promise.resolve().then(() => isOnline() && listeners.has(listener) && listener());
    return () => void listeners.delete(listener);
  }

  function runQuery({ path, filters = [], descendingField, page, limit }: CollectionQuery) {
    const matches = [...documents]
      .map(([documentPath, fields]) => ({
        documentPath,
        fields,
        id: documentPath.split('/').pop()!,
      }))
      .filter(({ documentPath, id }) => documentPath === `${path}/${id}`)
      .filter(({ fields }) =>
        filters.every(({ field, operator, value }) =>
          FILTER_OPERATORS[operator](fields[field], value),
        ),
      );
    if (descendingField) {
      matches.sort((first, second) =>
        first.fields[descendingField] < second.fields[descendingField] ? 1 : -1,
      );
    }
    if (!page) return matches.slice(0, limit);

    const { descendingFields, startAfter, endAt } = page;
    return matches
      .map((match) => ({
        ...match,
        cursor: [...descendingFields.map((field) => match.fields[field]), match.id],
      }))
      .filter(({ cursor }) => !startAfter || compareCursors(cursor, startAfter) > 0)
      .filter(({ cursor }) => !endAt || compareCursors(cursor, endAt) <= 0)
      .sort((first, second) => compareCursors(first.cursor, second.cursor))
      .slice(0, limit);
  }

  /** Merges `fields` into the document, as the server would write them; null deletes it. */
  function setDocument(path: string, fields: Fields | null) {
    if (fields) documents.set(path, { ...documents.get(path), ...fields });
    else documents.delete(path);
    notifyListeners();
  }

  const database: Database = {
    watchDocument: (path, schema, observer) =>
      addListener(() =>
        observer.onValue(documents.has(path) ? schema.parse(documents.get(path)) : null),
      ),
    watchCollection: (query, schema, observer) =>
      addListener(() =>
        observer.onValue(
          runQuery(query).map(({ fields, id }) => ({ ...schema.parse(fields), id })),
        ),
      ),
    async updateDocument(path, fields) {
      if (!isOnline()) throw new AppError('serverUnreachable', `Offline write to ${path}`);
      setDocument(path, fields);
    },
  };
  return { ...database, documents, setDocument, notifyListeners };
}

/** Callables that a test scripts with `setHandler`. Requests and responses pass their real schemas. */
export function createFakeFunctions(isOnline: () => boolean) {
  const handlers = new Map<string, (request: any) => unknown>();
  const calls: { name: string; request: any }[] = [];

  const caller: FunctionCaller = {
    async callFunction(definition, request) {
      const handler = handlers.get(definition.name);
      if (!isOnline() || !handler) {
        throw new AppError('serverUnreachable', `No reply from ${definition.name}`);
      }
      const parsedRequest = definition.requestSchema.parse(request);
      calls.push({ name: definition.name, request: parsedRequest });
      return definition.responseSchema.parse(await handler(parsedRequest));
    },
  };

  return {
    ...caller,
    setHandler<Request extends z.ZodType, Response extends z.ZodType>(
      definition: CallableDefinition<Request, Response>,
      handler: (request: z.output<Request>) => z.input<Response> | Promise<z.input<Response>>,
    ) {
      handlers.set(definition.name, handler);
    },
    /** Lists the requests that reached the handler of `definition`. */
    listRequests<Request extends z.ZodType>(definition: CallableDefinition<Request>) {
      return calls
        .filter(({ name }) => name === definition.name)
        .map(({ request }) => request as z.output<Request>);
    },
  };
}

/** Signs in any address. The uid is the part before the @, and an ID token is an address. */
export function createFakeAuth(initialUser: AuthUser | null) {
  const listeners = new Set<(user: AuthUser | null) => void>();
  let currentUser = initialUser;

  async function setUser(user: AuthUser | null) {
    currentUser = user;
    for (const listener of [...listeners]) listener(user);
  }
  const signIn = (email: string, _password: string) => setUser({ uid: email.split('@')[0], email });

  return {
    watchUser(listener) {
      listeners.add(listener);
      void Promise.resolve().then(() => listener(currentUser));
      return () => void listeners.delete(listener);
    },
    signUp: jest.fn(signIn),
    signIn: jest.fn(signIn),
    signInWithDevice: jest.fn(({ idToken }: DeviceCredential) => signIn(idToken, '')),
    hasProvider: jest.fn(async (_provider: string) => false as boolean),
    reauthenticate: jest.fn(async (_proof: object) => undefined),
    sendPasswordReset: jest.fn(async (_email: string) => undefined),
    signOut: jest.fn(() => setUser(null)),
  } satisfies AuthService;
}
