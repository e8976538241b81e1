// The app's store on the stand-in services, without any screen.
import { createAppStore } from '../../src/store/store';
import { loadFixtureAsset } from './fixtureContent';
import { MemoryDatabase } from './memoryDatabase';
import { createTestServices } from './services';

export function openStore({ database = new MemoryDatabase(), loadAsset = loadFixtureAsset } = {}) {
  const services = createTestServices(loadAsset, database);
  const { dispatch, getState } = createAppStore(services);
  return { ...services, dispatch, getState };
}
