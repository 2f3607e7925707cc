module.exports = require('@pindocket/app/babel.config');
