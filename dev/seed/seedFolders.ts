import type { DemoWorkspace } from './demoWorkspace';

export async function seedFolders(_demo: DemoWorkspace): Promise<void> {}
