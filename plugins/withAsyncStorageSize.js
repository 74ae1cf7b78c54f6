const { AndroidConfig } = require('expo/config-plugins');

/** Raises Android's AsyncStorage limit from 6 MB, which the records of a large closet can reach. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '200' }],
  'withAsyncStorageSize',
);
