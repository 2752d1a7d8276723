// Builds the static preview: the production bundle of dev/index.tsx and a page that loads it.
import { execSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist/preview';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

execSync(
  'expo export:embed --entry-file dev/index.tsx --platform web --dev false --minify true ' +
    `--bundle-output ${OUTPUT_DIRECTORY}/app.js --assets-dest ${OUTPUT_DIRECTORY}`,
  // app.config.js requires the variable in any production bundle. The preview does not read it.
  { stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://waddle.example' } },
);

const html = readFileSync('dev/public/preview.html', 'utf8');
writeFileSync(
  `${OUTPUT_DIRECTORY}/index.html`,
  html.replace(/\/dev\/index\.bundle[^"]*/, '/app.js'),
);
copyFileSync('dev/public/preview.css', `${OUTPUT_DIRECTORY}/preview.css`);
