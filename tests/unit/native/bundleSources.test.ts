import { assertReleaseSources } from '../../../scripts/native/bundleSources';

it.each(['/src/device/camera.tsx', '/node_modules/library/dev/index.js'])(
  'accepts %s',
  (source) => {
    expect(() => assertReleaseSources(['/index.ts', source])).not.toThrow();
  },
);

it.each(['/dev/fakes/billing.ts', '/tests/support/renderApp.tsx'])('rejects %s', (source) => {
  expect(() => assertReleaseSources(['/index.ts', source])).toThrow(`must not contain ${source}`);
});

it('rejects a file list whose paths do not start at the project root', () => {
  const sources = ['/checkout/index.ts', '/checkout/dev/fakes/billing.ts'];

  expect(() => assertReleaseSources(sources)).toThrow('sources must include /index.ts');
});
