packages:
  - apps/*
  - packages/*
  - server
  - bench

verifyDepsBeforeRun: install

onlyBuiltDependencies:
  - '@shopify/react-native-skia'
  - better-sqlite3
  - esbuild

catalog:
  '@playwright/test': ^1.64.1
  '@tanstack/react-query': 5.104.5
  '@types/node': ^20.19.0
  fast-check: ^4.3.0
  typescript: ~5.9.3
  vitest: ^4.0.0
  zod: ^4.1.0
  zustand: ^5.0.8
