const bundleServer = require('../bundle-server');
const compileStyles = require('./compile-styles');

module.exports = () => Promise.all([bundleServer(), compileStyles()]);
