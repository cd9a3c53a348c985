module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      exclude: filename => Boolean(filename?.includes('node_modules')),
      plugins: [
        [
          'module-resolver',
          {
            cwd: __dirname,
            alias: {
              '@api': './src/api',
              '@components': './src/components',
              '@constants': './src/Constants',
              '@domain': './src/domain',
              '@navigations': './src/navigations',
              '@providers': './src/Providers',
              '@redux': './src/redux',
              '@screens': './src/Screens',
              '@session': './src/session',
              '@sync': './src/sync',
              '@translations': './src/Translations',
              '@utils': './src/utils',
            },
          },
        ],
        ['module:react-native-dotenv', {allowlist: ['API_URL'], quiet: true}],
      ],
    },
  ],
};
