const minify = require('metro-minify-terser');

const LETTERS = 'etnroisaulcfdhpmgvybwxkjqzETNROISAULCFDHPMGVYBWXKJQZ';

function nameAt(place) {
  const rest = Math.floor(place / LETTERS.length);
  return LETTERS[place % LETTERS.length] + (rest ? nameAt(rest - 1) : '');
}

/**
 * Terser, with the same short names in every module, so that gzip finds more that repeats.
 * Metro's `minifierConfig` cannot carry the function that this takes.
 */
module.exports = ({ config, ...input }) =>
  minify({ ...input, config: { ...config, mangle: { nth_identifier: { get: nameAt } } } });
