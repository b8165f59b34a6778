// Tailwind's CLI reads this file when Expo runs in this directory.
module.exports = require('../tailwind.config');
