import type {RequestHandler} from 'express';
import helmet from 'helmet';

/** The hash of the empty string. react-native-web adds an empty style element and fills it through the CSSOM. */
const EMPTY_STYLE_HASH =
  "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";
const SELF = "'self'";
const NONE = "'none'";

export function createSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: NONE,
        scriptSrc: SELF,
        styleSrc: [SELF, EMPTY_STYLE_HASH],
        fontSrc: SELF,
        imgSrc: SELF,
        connectSrc: SELF,
        workerSrc: SELF,
        manifestSrc: SELF,
        baseUri: NONE,
        formAction: NONE,
        frameAncestors: NONE,
      },
    },
    xFrameOptions: {action: 'deny'},
  });
}
