import type { DemoWorkspace } from './demoWorkspace';

export async function seedDocuments(_demo: DemoWorkspace): Promise<void> {}
