import js from '@eslint/js'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

// The layers of docs/architecture.md, highest first.
const BACKEND_LAYERS = [
  ['index.ts', 'server.ts', 'app.ts', 'dependencies.ts', 'commands'],
  ['routes', 'middlewares'],
  ['controllers'],
  ['jobs', 'realtime'],
  ['services'],
  ['presenters', 'mail', 'links', 'auth', 'context.ts'],
  ['rules'],
  ['models'],
  ['schemas', 'database', 'storage', 'config', 'lang', 'utils'],
]
const MOBILE_LAYERS = [
  ['registerApp.tsx', 'App.tsx'],
  ['navigation', 'screens'],
  ['alerts'],
  ['components', 'context', 'hooks', 'navigation/rootNavigation.ts', 'navigation/types.ts'],
  ['offline'],
  ['services'],
  ['gateways', 'config', 'lang', 'types', 'utils', 'services/http/ApiError.ts'],
]

/** Forbids imports from a higher layer. A file that a layer lists is exempt from its directory's. */
const buildLayerZones = (sourceDirectory, layers) =>
  layers.slice(0, -1).flatMap((layer, index) => {
    const lowerPaths = layers.slice(index + 1).flat()
    return layer.map((path) => ({
      target: lowerPaths.map((lowerPath) => `${sourceDirectory}/${lowerPath}`),
      from: `${sourceDirectory}/${path}`,
      except: lowerPaths
        .filter((lowerPath) => lowerPath.startsWith(`${path}/`))
        .map((lowerPath) => lowerPath.slice(path.length + 1)),
      message: 'Imports run down the layers of docs/architecture.md.',
    }))
  })

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'e2e/output/', '**/*.generated.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{backend,mobile}/src/**'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: `${import.meta.dirname}/mobile/tsconfig.json` }),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...buildLayerZones('backend/src', BACKEND_LAYERS),
            ...buildLayerZones('mobile/src', MOBILE_LAYERS),
          ],
        },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['**/dev/**'], message: 'Production source must not import dev/.' }],
        },
      ],
    },
  },
  { files: ['mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
)
