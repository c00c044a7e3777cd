import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const NEVER_SHIPPED = /^\/?(dev|test|scripts)\//;

for (const platform of ['ios', 'android']) {
  const folder = path.join('dist/_expo/static/js', platform);
  const [bundle] = readdirSync(folder)
    .filter((file) => !file.endsWith('.map'))
    .map((file) => path.join(folder, file));
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));

  // This also proves that the paths have the form that the next check expects.
  if (!sources.some((source) => /^\/?modules\/store-billing\//.test(source))) {
    throw new Error(`The ${platform} bundle lacks the real store`);
  }
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);

  console.log(
    `${platform}: ${(statSync(bundle).size / 1e6).toFixed(1)} MB, with nothing from dev/ or test/`,
  );
}
