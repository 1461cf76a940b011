module.exports = require('../tools/metroConfig').metroConfigFor(__dirname);
