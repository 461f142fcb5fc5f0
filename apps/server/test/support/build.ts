import { execSync } from 'node:child_process';

/** The fault tests run the production build as real processes. */
export default function build() {
  execSync('npm run --silent build', { cwd: new URL('../..', import.meta.url), stdio: 'inherit' });
}
