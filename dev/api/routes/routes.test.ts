/** @jest-environment node */
import {readFileSync} from 'node:fs';

import {parse} from 'yaml';

import {routes} from '.';

const {paths} = parse(readFileSync('server/openapi.yaml', 'utf8'));

// FakePushGateway stands in for the /events socket.
const therapistRoutes = Object.keys(paths)
  .filter(path => !path.startsWith('/partner/') && path !== '/events')
  .flatMap(path =>
    Object.keys(paths[path]).map(method => `${method.toUpperCase()} ${path}`),
  );

test("the handlers are exactly the server's therapist routes", () => {
  expect(Object.keys(routes).sort()).toEqual(therapistRoutes.sort());
});
