/** HTTP clients often send a JSON content type without a body, which Fastify refuses by default. */
export const allowEmptyJsonBody = (app) => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
};
