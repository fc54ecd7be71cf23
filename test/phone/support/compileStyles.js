const { execFileSync } = require('node:child_process');

/** Runs Tailwind as Metro does for a phone, once for all test files. */
module.exports = function compileStyles({ rootDir }) {
  const args = [
    require.resolve('tailwindcss/lib/cli'),
    '--input',
    'global.css',
    '--no-autoprefixer',
  ];
  process.env.PHONE_CSS = execFileSync(process.execPath, args, {
    cwd: rootDir,
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
};
