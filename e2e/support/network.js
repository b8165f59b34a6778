const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

// `pattern` is a Playwright URL pattern.

/** Resolves to a function that ends the interception. */
async function interceptRequests(page, pattern, handler) {
  await page.route(pattern, handler);
  return () => page.unroute(pattern, handler);
}

/** Leaves matching requests unanswered, which shows the skeleton. */
export function stallRequests(page, pattern) {
  return interceptRequests(page, pattern, () => {});
}

export function failRequests(page, pattern, code = 'internal_error') {
  return interceptRequests(page, pattern, route =>
    route.fulfill({
      status: 500,
      headers: CORS_HEADERS,
      json: { code, message: code },
    }),
  );
}

/** Lets the server apply the next matching request, and loses its response. */
export function dropNextResponse(page, pattern) {
  return page.route(
    pattern,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
