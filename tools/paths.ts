// The project directories that the tools read and write.
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const GENERATED_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets', 'generated');
export const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets', 'fonts');
export const AUDIO_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets', 'audio');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
