import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';
import type { Config } from '../config/config';

const SELF = "'self'";
const NONE = "'none'";

/** Helmet's headers, worked out once. Files of the browser build replace `no-store`. */
export function securityHeaders({ isLocal }: Config) {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // SQLite and Skia are WebAssembly, and React Native for Web writes its styles inline.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    // On localhost it would force HTTPS on everything else that the developer runs there.
    strictTransportSecurity: !isLocal,
    xFrameOptions: { action: 'deny' },
    // These matter only to browsers that cannot run the app.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  })(sample.req, sample, () => undefined);
  return { ...sample.getHeaders(), 'cache-control': 'no-store' };
}
