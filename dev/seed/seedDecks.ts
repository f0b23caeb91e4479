import type { DemoWorkspace } from './demoWorkspace';

export async function seedDecks(_demo: DemoWorkspace): Promise<void> {}
