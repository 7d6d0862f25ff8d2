// AsyncStorage holds 6 MB in all on Android, and one large project takes most of that.
const { withGradleProperties } = require('expo/config-plugins');

const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter((item) => item.key !== SIZE.key), SIZE];
    return gradle;
  });
