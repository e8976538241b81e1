// `npm run -s inspect -- VERB [ARGUMENT]`: runs the app's logic without a screen and prints JSON.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { describeProblem } from '../../src/i18n/describe';
import { MESSAGES } from '../../src/i18n/messages';
import { InputError } from '../../src/lib/inputError';
import { createAppStore } from '../../src/store/store';
import { createTestServices } from '../../test/support/services';
import { createGeneratedAssetLoader } from '../content/generated';
import { inspectList } from './list';
import {
  inspectBackup,
  inspectContent,
  inspectSchedule,
  inspectSearch,
  inspectText,
} from './verbs';

const USAGE =
  'Usage: inspect text FILE | list FILE | backup FILE | schedule FILE | search QUERY | content';

class UsageError extends Error {}

function readArgumentFile(argument: string): Buffer {
  // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (argument === '') throw new UsageError(USAGE);
  if (!existsSync(filePath)) throw new UsageError(`No such file: ${filePath}`);
  return readFileSync(filePath);
}

async function runVerb(verb: string | undefined, argument: string): Promise<string> {
  const services = createTestServices(createGeneratedAssetLoader());
  services.clock.time = Date.now();
  const store = createAppStore(services);
  if (verb === 'text' || verb === 'list' || verb === 'backup') {
    services.files.fileToPick = readArgumentFile(argument);
  }

  switch (verb) {
    case 'text':
      return JSON.stringify(await inspectText(store, services));
    case 'list':
      return JSON.stringify(await inspectList(store));
    case 'backup':
      return inspectBackup(store, services);
    case 'schedule':
      return JSON.stringify(
        inspectSchedule(JSON.parse(new TextDecoder().decode(readArgumentFile(argument)))),
      );
    case 'search':
      return JSON.stringify(inspectSearch(store, argument));
    case 'content':
      return JSON.stringify(inspectContent(store));
    default:
      throw new UsageError(USAGE);
  }
}

function describeFailure(error: unknown): string {
  if (error instanceof InputError) return describeProblem(error.problem, MESSAGES.en);
  if (error instanceof z.ZodError) return z.prettifyError(error);
  if (error instanceof UsageError || error instanceof SyntaxError) return error.message;
  throw error;
}

const [verb, ...words] = process.argv.slice(2);
runVerb(verb, words.join(' ')).then(console.log, (error: unknown) => {
  console.error(describeFailure(error));
  process.exitCode = 1;
});
