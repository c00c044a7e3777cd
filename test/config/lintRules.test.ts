import { spawnSync } from 'node:child_process';

test.each([
  ['a verdict word', 'export const words = `Sleep got better`;', 'no-restricted-syntax'],
  ['a network call', "export const answer = fetch('/');", 'no-restricted-globals'],
  [
    'a method that Hermes lacks',
    'export const sorted = [2, 1].toSorted();',
    'no-restricted-properties',
  ],
  [
    'the fake store',
    "export { createFakeBilling } from '../dev/billing.fake';",
    'no-restricted-imports',
  ],
])('ESLint keeps %s out of what ships', (_, input, ruleId) => {
  const { stdout } = spawnSync(
    'npx eslint --stdin --stdin-filename app/Example.tsx --format json',
    { input, shell: true },
  );

  expect(JSON.parse(stdout)[0].messages).toMatchObject([{ ruleId }]);
});
