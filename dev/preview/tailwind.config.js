// NativeWind runs Tailwind in this directory, and without this file it emits no classes.
module.exports = require('../../tailwind.config');
