import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A layer imports only from the layers after it. */
const UPPER_LAYERS = ['navigation', 'screens', 'store'];
const VIEW_LAYERS = ['components', 'theme', 'i18n'];

function restrictImports(files, forbiddenDirectories, extraPatterns = []) {
  const directories = ['dev', 'test', 'tools', 'services/device', ...forbiddenDirectories];
  const pattern = {
    regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})/`,
    message: 'This import breaks the layering in docs/architecture.md.',
  };
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [pattern, ...extraPatterns] },
      ],
    },
  };
}

export default defineConfig(
  { ignores: ['android/', 'ios/', 'assets/audio/', 'assets/generated/', 'build/', '**/.venv/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      curly: ['error', 'multi-line'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['App.tsx', 'src/**', 'dev/**/*.tsx'], ...reactHooks.configs.flat.recommended },
  {
    files: ['App.tsx', '{src,dev,tools}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  restrictImports(['App.tsx', 'src/**'], []),
  restrictImports(
    ['src/screens/**'],
    [],
    [{ regex: '^(\\.\\./)+navigation/', allowTypeImports: true }],
  ),
  restrictImports(['src/{components,theme,i18n}/**'], [...UPPER_LAYERS, 'data', 'services']),
  restrictImports(['src/store/**'], ['navigation', 'screens', ...VIEW_LAYERS]),
  restrictImports(['src/{data,services}/**'], [...UPPER_LAYERS, ...VIEW_LAYERS]),
  restrictImports(['src/lib/**'], [...UPPER_LAYERS, ...VIEW_LAYERS, 'data', 'services']),
);
