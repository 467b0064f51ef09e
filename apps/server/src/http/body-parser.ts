import { ApiError } from '../api-error';
import type { App } from '../app-context';

/** Accepts JSON, and an empty body of any Content-Type, which many clients set on every request. */
export function registerBodyParser(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null);
    else if (request.mediaType === 'application/json') void parseJson(request, body, done);
    else done(new ApiError('MEDIA_TYPE_UNSUPPORTED', 'Content-Type must be application/json'));
  });
}
