import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Builds the recipient page into PAGE_DIRECTORY, which the dev server reads too. */
export default function buildPage(): void {
  const outputDirectory = path.resolve(process.env.PAGE_DIRECTORY ?? 'apps/recipient-web/dist');
  const viteArguments = ['--outDir', outputDirectory, '--emptyOutDir', '--logLevel', 'warn'];
  execFileSync('npm', ['run', 'build', '--silent', '-w', '@advent/recipient-web', '--', ...viteArguments], {
    stdio: 'inherit',
  });
}
