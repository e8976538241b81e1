// Writes a backup in pieces, so that neither the whole log nor all tokens are in memory at once.
import { splitIntoChunks } from '../collections';
import { Progress, type ProgressListener } from '../progress';
import type { Token } from '../reading/segment';
import type { ReviewLog, Snapshot } from '../records';

export const BACKUP_VERSION = 1;
const RECORDS_PER_CHUNK = 1000;

export type ExportedReading = Snapshot['readings'][number] & {
  tokens: Pick<Token, 'text' | 'wordId'>[];
};

type ChunkReader<Record> = () => readonly Record[];

export interface BackupSource extends Omit<Snapshot, 'reviewLogs' | 'readings'> {
  exportedAt: string;
  reviewLogs: ChunkReader<ReviewLog>[];
  readings: ChunkReader<ExportedReading>[];
}

function createChunkReaders<Record>(records: readonly Record[]): ChunkReader<Record>[] {
  return splitIntoChunks(records, RECORDS_PER_CHUNK).map(chunk => () => chunk);
}

export async function writeBackup(
  source: BackupSource,
  append: (text: string) => Promise<void>,
  onProgress: ProgressListener,
): Promise<void> {
  const lists: [string, ChunkReader<unknown>[]][] = [
    ['cardStates', createChunkReaders(source.cardStates)],
    ['reviewLogs', source.reviewLogs],
    ['userDecks', createChunkReaders(source.userDecks)],
    ['deckCards', createChunkReaders(source.deckCards)],
    ['userWords', createChunkReaders(source.userWords)],
    ['readings', source.readings],
  ];
  const progress = new Progress(lists.flatMap(([, readers]) => readers).length, onProgress);

  await append(`{"version":${BACKUP_VERSION},"exportedAt":${JSON.stringify(source.exportedAt)}`);
  for (const [listName, readers] of lists) {
    await append(`,\n"${listName}":[`);
    let separator = '';
    for (const readChunk of readers) {
      const records = readChunk();
      if (records.length > 0) {
        await append(separator + JSON.stringify(records).slice(1, -1));
        separator = ',\n';
      }
      await progress.advance();
    }
    await append(']');
  }
  await append(`,\n"settings":${JSON.stringify(source.settings)}`);
  await append(`,\n"studyState":${JSON.stringify(source.studyState)}}\n`);
}
