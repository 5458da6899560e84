import { startHttpServer } from './startHttpServer';

test('finishes a request that is in progress when it closes', async () => {
  let closePromise;
  const server = await startHttpServer(
    (_request, response) => {
      closePromise = server.close();
      setImmediate(() => response.end('finished'));
    },
    { port: 0, host: '127.0.0.1' },
  );

  const response = await fetch(`http://127.0.0.1:${server.port}`);

  expect(await response.text()).toBe('finished');
  await closePromise;
});
