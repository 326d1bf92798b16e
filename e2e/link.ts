const isCall = request => ['xhr', 'fetch'].includes(request.resourceType());

const FAULTS = {
  none: route => route.continue(),
  down: route => route.abort(),
  overloaded: route => route.fulfill({ status: 503, body: 'Try later' }),
  async losesAnswers(route) {
    if (route.request().method() === 'GET') {
      return route.continue();
    }
    await route.fetch();
    return route.abort();
  },
};

/** The connection between a page and its server. It never carries the live socket. */
export function createLink() {
  let held = Promise.resolve();
  const link = {
    fault: 'none' as keyof typeof FAULTS,
    /** Each call that would change something, as "POST /path". */
    writes: [],

    /** Keeps every call waiting until the returned function runs. */
    hold() {
      let release;
      held = new Promise(resolve => (release = resolve));
      return release;
    },

    async prepare(page) {
      await page.routeWebSocket(/live/, socket => socket.close());
      await page.route('**/*', async route => {
        const request = route.request();
        if (!isCall(request)) {
          return route.continue();
        }
        if (request.method() !== 'GET') {
          const { pathname } = new URL(request.url());
          link.writes.push(`${request.method()} ${pathname}`);
        }
        await held;
        return FAULTS[link.fault](route);
      });
    },
  };
  return link;
}
