import * as z from 'zod';
import { LIMITS } from '../limits';
import { numberAsText } from '../model/fields';
import { supervises, type Role } from '../model/user';

/** Who may call a route: anyone, any signed-in user, supervisors and admins, or admins. */
export type Access = 'public' | 'user' | 'supervisor' | 'admin';

export const mayCall = (role: Role, access: Access): boolean =>
  access === 'admin'
    ? role === 'admin'
    : access !== 'supervisor' || supervises(role);

/** One route, as the server, the app, the fake API and the OpenAPI file all see it. */
export interface Route {
  method: 'get' | 'post' | 'patch';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The text fields of a multipart body, which come before its `file`. */
  form?: z.ZodObject;
  /** The largest body, or multipart file, when it is not `LIMITS.requestBytes`. */
  maxBytes?: number;
  /** The status of a success, when it is not 200. */
  status?: 201 | 202 | 204;
  reply?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  produces?: string;
}

type Part = 'params' | 'query' | 'body' | 'form';

/** What a caller passes. */
export type RequestOf<R extends Route> = {
  [P in Part & keyof R]: z.input<R[P]>;
};

/** What a handler receives, once checked. */
export type ParsedRequestOf<R extends Route> = {
  [P in Part & keyof R]: z.output<R[P]>;
};

export type ReplyOf<R extends Route> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : void;

export const pageSize = (usual: number, max: number) =>
  numberAsText(z.int().min(1).max(max)).default(usual);

export const pageQuery = {
  cursor: z.string().optional(),
  limit: pageSize(LIMITS.page.usual, LIMITS.page.max),
};

export const pageReply = { cursor: z.string().nullable(), more: z.boolean() };
