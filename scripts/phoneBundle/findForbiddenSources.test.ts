import { findForbiddenSources } from './findForbiddenSources';

test.each([
  'dev/preview/device.ts',
  'test/fakes/fakeClock.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/other/node_modules/react-native-web/dist/index.js',
])('%s is forbidden', sourcePath => {
  expect(findForbiddenSources([`/project/${sourcePath}`], '/project')).toEqual([sourcePath]);
});

test.each(['src/app/App.tsx', 'node_modules/luxon/test/helpers.js', 'node_modules/react-native/index.js'])(
  '%s is allowed',
  sourcePath => {
    expect(findForbiddenSources([`/project/${sourcePath}`], '/project')).toEqual([]);
  },
);

test('a project inside a directory named dev is allowed', () => {
  expect(findForbiddenSources(['/home/dev/project/src/app/App.tsx'], '/home/dev/project')).toEqual([]);
});
