import {
  check,
  LIMITS,
  Refusal,
  SHEET_LIMITS,
  type Route,
} from '@doorproof/domain';
import { json, type Request, type Response } from 'express';
import type * as z from 'zod';
import { readMultipart } from './multipart';

// A batch of 10,000 empty rows would otherwise get a reply far larger than itself.
const MOST_PROBLEMS = 1000;
const DEEPEST_NESTING = 10;

function checked(schema: z.ZodType, input: unknown): unknown {
  const result = check(schema, input);
  if (!result.ok) {
    const problems = result.problems.slice(0, MOST_PROBLEMS);
    throw new Refusal('validation', { problems });
  }
  return result.value;
}

/** A schema checks every item before it checks a list's length, which for millions takes minutes. */
function refuseEndless(value: object, path: string[] = []): void {
  if (path.length >= DEEPEST_NESTING) {
    throw new Refusal('bad_request');
  }
  // Nothing is longer than a sheet's rows, and nothing inside a list is longer than a row.
  const max = path.length > 1 ? SHEET_LIMITS.columns : LIMITS.importRows;
  if (Array.isArray(value) && value.length > max) {
    throw Refusal.invalid({
      field: path.join('.'),
      code: 'too_many',
      values: { max },
    });
  }
  for (const [key, item] of Object.entries(value) as [string, unknown][]) {
    if (typeof item === 'object' && item !== null) {
      refuseEndless(item, [...path, key]);
    }
  }
}

const withoutBlanks = (values: object) =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== ''),
  );

const parsers = new Map<number, ReturnType<typeof json>>();

function readJson(http: Request, response: Response, limit: number) {
  const parse = parsers.get(limit) ?? json({ limit, type: () => true });
  parsers.set(limit, parse);
  return new Promise<object>((resolve, reject) => {
    parse(http, response, (error?: { status?: number }) => {
      if (error?.status === 413) {
        reject(Refusal.tooLarge(limit));
      } else if (error || Array.isArray(http.body)) {
        reject(new Refusal('bad_request'));
      } else {
        resolve((http.body ?? {}) as object);
      }
    });
  });
}

/** The parts that a route declares, each checked against its schema. */
export async function readRequest(
  route: Route,
  http: Request,
  response: Response,
): Promise<object> {
  const limit = route.maxBytes ?? LIMITS.requestBytes;
  const params = route.params && check(route.params, http.params);
  if (params?.ok === false) {
    throw new Refusal('not_found');
  }
  const request = {
    http,
    params: params?.value,
    query: route.query && checked(route.query, withoutBlanks(http.query)),
  };
  if (route.form) {
    const { fields, file } = await readMultipart(http, response, limit);
    return {
      ...request,
      form: checked(route.form, withoutBlanks(fields)),
      file,
    };
  }
  if (route.body) {
    const body = await readJson(http, response, limit);
    refuseEndless(body);
    return { ...request, body: checked(route.body, body) };
  }
  return request;
}
