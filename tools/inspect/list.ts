// The `list` verb: Paste list previewing the picked file.
import { pickTextFile } from '../../src/store/commands/readings';
import { selectListPreview } from '../../src/store/selectors/lists';
import type { AppStore } from '../../src/store/store';

export async function inspectList(store: AppStore): Promise<unknown> {
  const text = await store.dispatch(pickTextFile());
  const { matched, unmatched } = selectListPreview(store.getState(), text ?? '');
  return {
    matched: matched.map(({ word, note }) => ({ ...word, note })),
    unmatched: unmatched.map(line => line.text),
  };
}
