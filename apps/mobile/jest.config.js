const platform = (name) => {
  const { transform } = require(`jest-expo/${name}/jest-preset`);
  return {
    displayName: name,
    preset: `jest-expo/${name}`,
    roots: ['<rootDir>/src'],
    resolver: '<rootDir>/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest/native-modules.js'],
    moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    // Packages that ship Flow, JSX or only ES modules go through Babel, and no others.
    transformIgnorePatterns: [
      '/node_modules/(?!\\.pnpm|@?react-native|@?expo|@react-navigation|@gorhom|@shopify|lucide|nanoid|nativewind|sonner|standard-navigation)',
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
  };
};

module.exports = { projects: [platform('ios'), platform('android')], testTimeout: 30_000 };
