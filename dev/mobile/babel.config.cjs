module.exports = require('@overline/mobile/babel.config.cjs');
