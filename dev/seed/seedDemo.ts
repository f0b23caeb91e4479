import type { SignInTarget } from './apiSession';
import { createDemoWorkspace, type DemoWorkspace } from './demoWorkspace';
import { seedFolders } from './seedFolders';
import { seedSheets } from './seedSheets';
import { seedDocuments } from './seedDocuments';
import { seedComments } from './seedComments';
import { seedChat } from './seedChat';
import { seedDecks } from './seedDecks';
import { seedAgents } from './seedAgents';

const SEED_STEPS = [
  seedFolders,
  seedSheets,
  seedDocuments,
  seedComments,
  seedChat,
  seedDecks,
  seedAgents,
];

/** Builds the demo workspace through the public API. Its members' addresses are at `domain`. */
export async function seedDemo(
  target: SignInTarget,
  domain: string,
): Promise<DemoWorkspace> {
  const demo = await createDemoWorkspace(target, domain);
  for (const runStep of SEED_STEPS) {
    await runStep(demo);
  }
  return demo;
}
