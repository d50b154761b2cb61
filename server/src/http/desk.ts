import path from 'node:path';
import { Router, type RequestHandler } from 'express';
import serveCompressed from 'express-static-gzip';
import { contentSecurityPolicy } from 'helmet';

// react-native-web and Reanimated each add an empty <style> and fill it through
// the CSSOM. This is the hash of no text, so it admits those and no other.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

const deskPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    scriptSrc: "'self'",
    styleSrc: ["'self'", EMPTY_STYLE],
    fontSrc: "'self'",
    connectSrc: "'self'",
    // Evidence is fetched with a token: photos are shown as data, and PDFs as blobs.
    imgSrc: ["'self'", 'data:'],
    frameSrc: ["'self'", 'blob:'],
    baseUri: "'none'",
    formAction: "'none'",
    frameAncestors: "'none'",
  },
});

// The map page holds the rest of its own policy. These two only a header can set.
const mapPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: contentSecurityPolicy.dangerouslyDisableDefaultSrc,
    sandbox: 'allow-scripts',
    frameAncestors: "'self'",
  },
});

// A sandboxed page has no origin to be keyed by, and Chromium warns when it asks for that.
const withoutOriginKey: RequestHandler = (_request, response, next) => {
  response.removeHeader('Origin-Agent-Cluster');
  next();
};

const FOREVER = 'public, max-age=31536000, immutable';
const UNTIL_CHANGED = 'no-cache';

const files = (folder: string, cacheControl: string): RequestHandler =>
  serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: response => response.setHeader('Cache-Control', cacheControl),
    },
  });

const endWith =
  (status: number): RequestHandler =>
  (_request, response) =>
    response.status(status).end();

/** Serves the built desk from its folder. Mount it at /desk. */
export function deskRouter(folder: string): Router {
  const root = path.resolve(folder);
  const page: RequestHandler = (_request, response) =>
    response
      .set('Cache-Control', UNTIL_CHANGED)
      .sendFile('index.html', { root });
  const assets = files(path.join(root, 'assets'), FOREVER);
  const mapFiles = files(path.join(root, 'map'), UNTIL_CHANGED);
  // The pack has no file for a tile with nothing on it, which is no error.
  const emptyTile = endWith(204);

  return Router()
    .get('/map', deskPolicy, page)
    .use('/map', mapPolicy, withoutOriginKey, mapFiles, emptyTile)
    .use('/assets', assets, endWith(404))
    .use(deskPolicy, files(root, UNTIL_CHANGED))
    .get('/*bookmark', page);
}
